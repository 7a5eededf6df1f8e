import { useSettings, useUpdateSettings } from "../../context/AppSettingsProvider";
import { useIsSending, useTxJob } from "../../context/TransmitProvider";
import { usePendingAction } from "../../hooks/usePendingAction";
import { useShare } from "../../hooks/useShare";
import { HeaderButton, HeaderToggle } from "../common/HeaderButton";

function selectWavTitle({ resolution, fMinHz, fMaxHz, sideband }) {
  return `Glowfall ${resolution} ${fMinHz}-${fMaxHz} Hz ${sideband}`;
}

export default function TransmitActions() {
  const enhanceEnabled = useSettings((settings) => settings.enhanceEnabled);
  const wavTitle = useSettings(selectWavTitle);
  const updateSettings = useUpdateSettings();
  const isSending = useIsSending();
  const audioPath = useTxJob((job) => job.audioPath);
  const { shareWav } = useShare();
  const [exportWav, isExporting] = usePendingAction(() => shareWav(audioPath, wavTitle));

  return (
    <>
      <HeaderToggle
        icon="sparkles"
        label="Enhance"
        value={enhanceEnabled}
        disabled={isSending}
        onChange={(value) => updateSettings({ enhanceEnabled: value })}
      />
      <HeaderButton
        icon="share-outline"
        label="Export WAV"
        disabled={!audioPath || isSending || isExporting}
        onPress={exportWav}
      />
    </>
  );
}
