import { ScrollContent, StackScreen } from "../components/navigation/Screen";
import HelpSettings from "../components/settings/HelpSettings";
import ReceiveSettings from "../components/settings/ReceiveSettings";
import StationSettings from "../components/settings/StationSettings";
import ThemePicker from "../components/settings/ThemePicker";
import TransmitSettings from "../components/settings/TransmitSettings";

export default function SettingsScreen() {
  return (
    <StackScreen title="Settings">
      <ScrollContent>
        <ThemePicker />
        <TransmitSettings />
        <StationSettings />
        <ReceiveSettings />
        <HelpSettings />
      </ScrollContent>
    </StackScreen>
  );
}
