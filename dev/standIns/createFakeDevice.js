import { createFakeAudioIn } from "./audioIn";
import { createFakeAudioOut } from "./audioOut";
import { createFakeAudioRoute } from "./audioRoute";
import { createFakeImageSource, createFakeRecordingSource } from "./pickers";
import { encodeSampleTransmission } from "./sampleTransmission";

/**
 * Returns App's `services` as stand-ins, with the controls that make them fail. `sampleImages` is
 * { photo, camera }, each the bytes of an image file.
 */
export function createFakeDevice({ fileStore, sampleImages, onShare, random = Math.random }) {
  const faults = {
    microphoneDenied: false,
    microphoneBusy: false,
    inputSilent: false,
    inputClips: false,
    playbackFails: false,
    pictureAccessDenied: false,
    pictureUnreadable: false,
    recordingUnreadable: false,
    diskFull: false,
  };
  let sampleWavBytes = null;

  function getWavBytes() {
    if (audioOut.playedWavs.length > 0) return audioOut.playedWavs.at(-1);
    sampleWavBytes ??= encodeSampleTransmission(sampleImages.camera, random);
    return sampleWavBytes;
  }

  const audioRoute = createFakeAudioRoute();
  const audioOut = createFakeAudioOut({ fileStore, faults });
  const audioIn = createFakeAudioIn({ getWavBytes, faults, random });

  /** `cause` is "system" (a call), "background" or "route". */
  function interruptAudio(cause) {
    if (cause === "route") audioRoute.toggleCable();
    audioOut.interruptAudio(cause);
    audioIn.interruptAudio(cause);
  }

  function setFault(faultName, isActive = true) {
    if (!(faultName in faults)) throw new RangeError(`unknown fault ${faultName}`);
    faults[faultName] = isActive;
    fileStore.setDiskFull(faults.diskFull);
  }

  const services = {
    audioOut,
    audioIn,
    audioRoute,
    fileStore,
    imageSource: createFakeImageSource({ sampleImages, faults }),
    recordingSource: createFakeRecordingSource({ getWavBytes, faults }),
    shareSheet: {
      async shareFile({ uri, mimeType }) {
        onShare({
          fileName: decodeURIComponent(uri.split("/").at(-1)),
          mimeType,
          bytes: fileStore.readUri(uri),
        });
      },
    },
  };
  return { services, faultNames: Object.keys(faults), setFault, interruptAudio };
}
