import Slider from "@react-native-community/slider";
import { View } from "react-native";
import { useTheme } from "../../theme/themes";
import AppText from "./AppText";
import styles from "./ValueSlider.styles";

/** A slider between its label and its readout. `limits` is { min, max }. */
export default function ValueSlider({ label, value, valueText, limits, onChange, ...sliderProps }) {
  const theme = useTheme();
  return (
    <View style={[styles.row, sliderProps.disabled && styles.disabled]}>
      <AppText variant="label" tone="secondary" aria-hidden>
        {label}
      </AppText>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        // Offsets from the minimum, because Slider treats a value of 0 as unset.
        value={value - limits.min}
        maximumValue={limits.max - limits.min}
        minimumTrackTintColor={theme.accent}
        maximumTrackTintColor={theme.borderStrong}
        thumbTintColor={theme.accent}
        onValueChange={(offset) => onChange(limits.min + offset)}
        style={styles.slider}
        {...sliderProps}
      />
      <AppText variant="chip" tone="accent" aria-hidden style={styles.readout}>
        {valueText}
      </AppText>
    </View>
  );
}
