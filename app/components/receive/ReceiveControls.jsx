import { useSettings, useUpdateSettings } from "../../context/AppSettingsProvider";
import { useReception, useWaterfallView } from "../../context/ReceiveProvider";
import { ROW_DURATION_S } from "../../dsp/receive/spectrumAnalyzer";
import { VIEW_ROW_COUNTS } from "../../hooks/receive/createWaterfall";
import { GAIN_LIMITS_DB } from "../../storage/settingsSchema";
import { formatGain } from "../../utils/format";
import ChipRow from "../common/ChipRow";
import ValueSlider from "../common/ValueSlider";

const VIEW_OPTIONS = VIEW_ROW_COUNTS.map((rowCount) => ({
  value: rowCount,
  label: `${Math.round(rowCount * ROW_DURATION_S)} s`,
}));

export default function ReceiveControls() {
  const { waterfall } = useReception();
  const viewRowCount = useWaterfallView((view) => view.viewRowCount);
  const rxGainDb = useSettings((settings) => settings.rxGainDb);
  const updateSettings = useUpdateSettings();
  return (
    <>
      <ChipRow
        label="Time in view"
        options={VIEW_OPTIONS}
        value={viewRowCount}
        onChange={waterfall.setViewRowCount}
      />
      <ValueSlider
        label="Gain"
        value={rxGainDb}
        valueText={formatGain(rxGainDb)}
        limits={GAIN_LIMITS_DB}
        step={1}
        onChange={(value) => updateSettings({ rxGainDb: Math.round(value) })}
      />
    </>
  );
}
