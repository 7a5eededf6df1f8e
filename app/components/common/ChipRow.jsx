import * as Haptics from "expo-haptics";
import { View } from "react-native";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import useStyles from "./ChipRow.styles";

/** A single-choice row. `options` is a list of { value, label, detail? }. */
export default function ChipRow({ label, options, value, onChange, disabled }) {
  const styles = useStyles();

  function selectOption(option) {
    Haptics.selectionAsync();
    onChange(option.value);
  }

  return (
    <View accessibilityRole="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.label}
            accessibilityRole="radio"
            aria-label={[`${label} ${option.label}`, option.detail].filter(Boolean).join(", ")}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => selectOption(option)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText variant="chip" tone={isSelected ? "accent" : "primary"}>
              {option.label}
            </AppText>
            {option.detail && (
              <AppText variant="tick" tone="secondary">
                {option.detail}
              </AppText>
            )}
          </AppPressable>
        );
      })}
    </View>
  );
}
