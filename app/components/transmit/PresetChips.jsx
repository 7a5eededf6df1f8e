import { useSettings, useUpdateSettings } from "../../context/AppSettingsProvider";
import { useIsSending } from "../../context/TransmitProvider";
import { selectRange } from "../../dsp/frequencyRange";
import { findFrequencyPreset, FREQUENCY_PRESETS, RESOLUTION_PRESETS } from "../../dsp/presets";
import { computeTotalMs } from "../../dsp/transmit/encodeTransmission";
import { selectSignalSettings } from "../../hooks/transmit/signalSettings";
import { formatDuration, formatRangeKhz } from "../../utils/format";
import ChipRow from "../common/ChipRow";

const FREQUENCY_OPTIONS = FREQUENCY_PRESETS.map((preset) => ({
  value: preset,
  label: preset.id,
  detail: formatRangeKhz(preset),
}));

export default function PresetChips() {
  const signalSettings = useSettings(selectSignalSettings);
  const updateSettings = useUpdateSettings();
  const isSending = useIsSending();
  const resolutionOptions = RESOLUTION_PRESETS.map((preset) => ({
    value: preset.id,
    label: preset.id,
    detail: formatDuration(computeTotalMs(preset, signalSettings) / 1000),
  }));

  return (
    <>
      <ChipRow
        label="Resolution"
        options={resolutionOptions}
        value={signalSettings.resolution}
        disabled={isSending}
        onChange={(resolution) => updateSettings({ resolution })}
      />
      <ChipRow
        label="Range"
        options={FREQUENCY_OPTIONS}
        value={findFrequencyPreset(signalSettings)}
        disabled={isSending}
        onChange={(preset) => updateSettings(selectRange(preset))}
      />
    </>
  );
}
