import AppPressable from "./AppPressable";
import AppText from "./AppText";
import useStyles from "./Button.styles";
import Icon from "./Icon";

const TONES = { filled: "onAccent", outlined: "primary", destructive: "danger" };

export default function Button({ label, icon, variant = "filled", style, ...pressableProps }) {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} tone={TONES[variant]} />}
      <AppText variant="strong" tone={TONES[variant]} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}
