import { useNavigation } from "@react-navigation/native";
import { ActionRow, SettingsGroup } from "./SettingsRow";

export default function HelpSettings() {
  const navigation = useNavigation();
  return (
    <SettingsGroup title="Help">
      <ActionRow
        icon="book-outline"
        label="Guide"
        description="Connect your radio and get on the air"
        onPress={() => navigation.navigate("Guide")}
      />
      <ActionRow
        icon="information-circle-outline"
        label="About"
        description="Version, privacy and credits"
        onPress={() => navigation.navigate("About")}
      />
    </SettingsGroup>
  );
}
