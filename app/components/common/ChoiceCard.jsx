import AppPressable from "./AppPressable";
import useStyles from "./ChoiceCard.styles";

/** A radio button that shows its option as a picture. */
export default function ChoiceCard({ label, isSelected, style, ...pressableProps }) {
  const styles = useStyles();
  return (
    <AppPressable
      accessibilityRole="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...pressableProps}
    />
  );
}
