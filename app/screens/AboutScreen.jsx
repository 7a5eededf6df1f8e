import { ScrollContent, StackScreen } from "../components/navigation/Screen";
import AppIdentity from "../components/settings/AppIdentity";
import { ContentRow, SettingsGroup } from "../components/settings/SettingsRow";

export default function AboutScreen() {
  return (
    <StackScreen title="About">
      <ScrollContent>
        <AppIdentity />
        <SettingsGroup title="Privacy">
          <ContentRow
            icon="lock-closed-outline"
            label="No data is collected"
            description="Pictures and sound are processed on this phone. Glowfall has no account and never uses the network. Your phone's own backup may include the log."
          />
        </SettingsGroup>
        <SettingsGroup title="Credits">
          <ContentRow
            icon="text-outline"
            label="Type and icons"
            description="IBM Plex Mono and Inter (SIL Open Font License). Ionicons (MIT)."
          />
          <ContentRow
            icon="image-outline"
            label="Sample photos"
            description="Cat by Stefan van der Walt, photographer by Lav Varshney (both CC0)."
          />
          <ContentRow
            icon="code-slash-outline"
            label="Open source"
            description="React Native, Expo, React Navigation, React Native Skia and fft.js (all MIT)."
          />
        </SettingsGroup>
      </ScrollContent>
    </StackScreen>
  );
}
