import { useState } from "react";
import { useReception } from "../../context/ReceiveProvider";
import { useServices } from "../../context/ServicesProvider";
import { validateRecording } from "../../dsp/receive/decodeRecording";
import { showErrorToast } from "../../utils/toasts";

const CAUSES_BY_ERROR_CODE = {
  "too-large": "It is over 100 MB. Trim it and try again.",
  "not-wav": "It isn't a WAV file. Convert it to WAV first.",
  damaged: "The WAV file is damaged.",
  empty: "It holds no audio.",
  "unsupported-encoding": "This WAV is compressed. Save it as PCM or float.",
  "unsupported-rate": "Its sample rate is outside 6 to 192 kHz.",
};

function reportFailure(errorCode) {
  const cause = CAUSES_BY_ERROR_CODE[errorCode] ?? "The file couldn't be read.";
  showErrorToast("Couldn't open the recording", cause);
}

export function useRecordingPicker() {
  const { recordingSource } = useServices();
  const { session } = useReception();
  const [isPicking, setIsPicking] = useState(false);

  /** A rejected file leaves the waterfall as it is. */
  async function chooseRecording() {
    session.stopInput();
    setIsPicking(true);
    const { status, file } = await recordingSource.pickRecording();
    setIsPicking(false);
    if (status === "cancelled") return;
    if (status === "unreadable") return reportFailure();
    try {
      validateRecording(file);
    } catch (error) {
      file.close();
      return reportFailure(error.code);
    }
    session.openRecording(file);
  }

  return { chooseRecording, isPicking };
}
