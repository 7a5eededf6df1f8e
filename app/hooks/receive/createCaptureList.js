import { createStore } from "zustand";
import { selectRange } from "../../dsp/frequencyRange";
import { runJob } from "../../dsp/jobs";
import { analyzeCapture } from "../../dsp/receive/analyzeCapture";
import { createRaster } from "../../image/waterfall/raster";
import { createTaskQueue } from "../../utils/taskQueue";

/** Audio kept for correcting the preset. Older captures keep only their picture. */
export const AUDIO_BUDGET_BYTES = 16 * 1024 * 1024;

/** Equal keys give equal pictures. Once the inferred preset is complete, more audio adds nothing. */
function getAnalysisKey(snapshot, resolution) {
  const isFinal = resolution === snapshot.resolution && snapshot.state !== "receiving";
  return isFinal ? resolution : `${resolution}/${snapshot.resolution}/${snapshot.state}`;
}

/**
 * The pictures captured since launch, newest first. None is ever replaced or dropped.
 * onCaptureEnded(capture) is called once the recording of a picture is over and analysed.
 */
export function createCaptureList({ onCaptureEnded, onAnalysisError }) {
  const store = createStore(() => ({ captures: [] }));
  const enqueueTask = createTaskQueue();
  /** The receiver's newest snapshot, which holds the audio, by capture id. */
  const snapshots = new Map();
  let receiverCount = 0;

  function findCapture(id) {
    return store.getState().captures.find((capture) => capture.id === id);
  }

  function updateCapture(id, fields) {
    store.setState(({ captures }) => ({
      captures: captures.map((capture) =>
        capture.id === id ? { ...capture, ...fields } : capture,
      ),
    }));
  }

  function addCapture(id, snapshot, picture) {
    const capture = {
      id,
      createdAt: new Date().toISOString(),
      range: selectRange(snapshot),
      correctedResolution: null,
      isMirrored: false,
      isFlipped: false,
      hasAudio: true,
      ...picture,
    };
    store.setState(({ captures }) => ({ captures: [capture, ...captures] }));
  }

  /** Analyses the audio again if the picture no longer matches the snapshot or the correction. */
  async function refreshCapture(id) {
    const snapshot = snapshots.get(id);
    if (!snapshot) return;
    const capture = findCapture(id);
    const resolution = capture?.correctedResolution ?? snapshot.resolution;
    const analysisKey = getAnalysisKey(snapshot, resolution);
    if (capture?.analysisKey !== analysisKey) {
      const { durationS, ...bitmap } = await runJob(analyzeCapture(snapshot, resolution));
      const picture = {
        analysisKey,
        resolution,
        durationS,
        raster: createRaster(bitmap),
        isSaved: false,
      };
      if (capture) updateCapture(id, picture);
      else addCapture(id, snapshot, picture);
    }
    updateCapture(id, { isPartial: snapshot.isPartial, reachedLimit: snapshot.reachedLimit });
  }

  function releaseOldAudio() {
    let byteCount = 0;
    for (const { id } of store.getState().captures.filter(({ hasAudio }) => hasAudio)) {
      byteCount += snapshots.get(id).audioByteCount;
      if (byteCount <= AUDIO_BUDGET_BYTES) continue;
      snapshots.delete(id);
      updateCapture(id, { hasAudio: false });
    }
  }

  function handleSnapshot(id, snapshot) {
    if (snapshot.resolution === null) return;
    snapshots.set(id, snapshot);
    if (snapshot.state === "receiving") return;
    enqueueTask(async () => {
      await refreshCapture(id);
      if (snapshot.state !== "ended" || !findCapture(id)) return;
      releaseOldAudio();
      onCaptureEnded(findCapture(id));
    }).catch(onAnalysisError);
  }

  return {
    store,
    /** Returns the onCapture callback for one receiver, whose capture indices start at 0. */
    createCaptureListener() {
      const receiverIndex = receiverCount++;
      return (snapshot) => handleSnapshot(`${receiverIndex}.${snapshot.index}`, snapshot);
    },
    correctResolution(id, correctedResolution) {
      updateCapture(id, { correctedResolution });
      enqueueTask(() => refreshCapture(id)).catch(onAnalysisError);
    },
    /** `orientation` holds isMirrored, isFlipped or both. */
    setOrientation: (id, orientation) => updateCapture(id, { ...orientation, isSaved: false }),
    /** A capture that was redrawn, mirrored or flipped during its save stays unsaved. */
    markSaved(savedCapture) {
      const capture = findCapture(savedCapture.id);
      const isSaved = ["raster", "isMirrored", "isFlipped"].every(
        (field) => capture[field] === savedCapture[field],
      );
      updateCapture(capture.id, { isSaved });
    },
  };
}
