import { View } from "react-native";
import { useSettings, useUpdateSettings } from "../../context/AppSettingsProvider";
import { ThemeContext, THEMES } from "../../theme/themes";
import AppText from "../common/AppText";
import ChoiceCard from "../common/ChoiceCard";
import SectionLabel from "../common/SectionLabel";
import Graticule from "../crt/Graticule";
import styles from "./ThemePicker.styles";

const LABELS = { green: "Green", amber: "Amber" };

export default function ThemePicker() {
  const selectedId = useSettings((settings) => settings.theme);
  const updateSettings = useUpdateSettings();
  return (
    <View>
      <SectionLabel>Theme</SectionLabel>
      <View accessibilityRole="radiogroup" style={styles.row}>
        {Object.entries(THEMES).map(([id, theme]) => (
          <ThemeContext key={id} value={theme}>
            <ChoiceCard
              label={LABELS[id]}
              isSelected={id === selectedId}
              onPress={() => updateSettings({ theme: id })}
              style={styles.card}
            >
              <Graticule columnCount={6} rowCount={2} />
              <AppText variant="title" tone="glow" style={styles.label}>
                {LABELS[id]}
              </AppText>
            </ChoiceCard>
          </ThemeContext>
        ))}
      </View>
    </View>
  );
}
