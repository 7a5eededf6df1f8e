import ControlPanel from "../components/crt/ControlPanel";
import { TabScreen } from "../components/navigation/Screen";
import FrequencyRangeSlider from "../components/transmit/FrequencyRangeSlider";
import PresetChips from "../components/transmit/PresetChips";
import SourceButtons from "../components/transmit/SourceButtons";
import TransmitActions from "../components/transmit/TransmitActions";
import TransmitControlBar from "../components/transmit/TransmitControlBar";
import TransmitViewfinder from "../components/transmit/TransmitViewfinder";

export default function TransmitScreen() {
  return (
    <TabScreen title="Transmit" actions={<TransmitActions />} hasSendingBanner={false}>
      <TransmitViewfinder />
      <ControlPanel>
        <SourceButtons />
        <PresetChips />
        <FrequencyRangeSlider />
      </ControlPanel>
      <TransmitControlBar />
    </TabScreen>
  );
}
