import { SIZES } from "../../theme/tokens";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import useStyles from "./HeaderButton.styles";
import Icon from "./Icon";

const HIT_SLOP = (SIZES.touchTarget - SIZES.headerButton) / 2;

export function HeaderButton({ icon, label, ...pressableProps }) {
  const styles = useStyles();
  return (
    <AppPressable aria-label={label} hitSlop={HIT_SLOP} style={styles.button} {...pressableProps}>
      <Icon name={icon} />
    </AppPressable>
  );
}

export function HeaderToggle({ icon, label, value, onChange, ...pressableProps }) {
  const styles = useStyles();
  const tone = value ? "accent" : "primary";
  return (
    <AppPressable
      accessibilityRole="switch"
      aria-label={label}
      aria-checked={value}
      hitSlop={HIT_SLOP}
      onPress={() => onChange(!value)}
      style={[styles.button, styles.toggle, value && styles.toggleOn]}
      {...pressableProps}
    >
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="label" tone={tone} isFixedLayout>
        {label}
      </AppText>
    </AppPressable>
  );
}
