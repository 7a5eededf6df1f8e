import { ScrollContent, StackScreen } from "../components/navigation/Screen";
import LevelCheckCard from "../components/settings/LevelCheckCard";
import { ContentRow, SettingsGroup } from "../components/settings/SettingsRow";

export default function OutputVolumeScreen() {
  return (
    <StackScreen title="Output volume">
      <ScrollContent>
        <LevelCheckCard />
        <SettingsGroup title="Before you send">
          <ContentRow
            icon="moon-outline"
            label="Turn on Do Not Disturb"
            description="Notifications, ringtones and keyboard clicks would go on the air, and can key a radio on VOX."
          />
          <ContentRow
            icon="thermometer-outline"
            label="Enhance runs warmer"
            description="It sends about four times the average power at the same peak. Use the power your radio's manual gives for data modes."
          />
        </SettingsGroup>
      </ScrollContent>
    </StackScreen>
  );
}
