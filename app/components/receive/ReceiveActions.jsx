import { useSettings, useUpdateSettings } from "../../context/AppSettingsProvider";
import { useTxJob } from "../../context/TransmitProvider";
import { useRecordingPicker } from "../../hooks/receive/useRecordingPicker";
import { selectIsSendingOrQueued } from "../../hooks/transmit/txJobReducer";
import { HeaderButton, HeaderToggle } from "../common/HeaderButton";

export default function ReceiveActions() {
  const autoContrastEnabled = useSettings((settings) => settings.autoContrastEnabled);
  const updateSettings = useUpdateSettings();
  const isSending = useTxJob(selectIsSendingOrQueued);
  const { chooseRecording, isPicking } = useRecordingPicker();
  return (
    <>
      <HeaderToggle
        icon="contrast-outline"
        label="Auto"
        aria-label="Auto contrast"
        value={autoContrastEnabled}
        onChange={(value) => updateSettings({ autoContrastEnabled: value })}
      />
      <HeaderButton
        icon="folder-open-outline"
        label="Open a recording"
        disabled={isSending || isPicking}
        onPress={chooseRecording}
      />
    </>
  );
}
