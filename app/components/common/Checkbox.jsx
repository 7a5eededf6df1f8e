import AppPressable from "./AppPressable";
import AppText from "./AppText";
import styles from "./Checkbox.styles";
import Icon from "./Icon";

export default function Checkbox({ label, value, onChange }) {
  return (
    <AppPressable
      accessibilityRole="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? "checkbox" : "square-outline"}
        size={22}
        tone={value ? "accent" : "secondary"}
      />
      <AppText style={styles.label}>{label}</AppText>
    </AppPressable>
  );
}
