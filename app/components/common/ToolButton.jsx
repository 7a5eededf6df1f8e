import { Children } from "react";
import { View } from "react-native";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import Icon from "./Icon";
import useStyles from "./ToolButton.styles";

/** Share of the row, in percent, that the buttons divide equally; the rest covers the gaps. */
const BUTTONS_WIDTH_PERCENT = 92;

/** A row of equally wide ToolButtons that wraps when the text is large. */
export function ToolRow({ children }) {
  const styles = useStyles();
  const cellStyle = {
    flexGrow: 1,
    minWidth: `${BUTTONS_WIDTH_PERCENT / Children.count(children)}%`,
  };
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={cellStyle}>{button}</View>
      ))}
    </View>
  );
}

export function ToolButton({
  icon,
  label,
  isActive = false,
  isStacked = false,
  ...pressableProps
}) {
  const styles = useStyles();
  const tone = isActive ? "accent" : "primary";
  return (
    <AppPressable
      aria-label={label}
      style={[styles.button, isStacked && styles.stacked, isActive && styles.active]}
      {...pressableProps}
    >
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="control" tone={tone}>
        {label}
      </AppText>
    </AppPressable>
  );
}

export function ToolToggle({ value, onChange, ...buttonProps }) {
  return (
    <ToolButton
      accessibilityRole="switch"
      aria-checked={value}
      isActive={value}
      onPress={() => onChange(!value)}
      {...buttonProps}
    />
  );
}
