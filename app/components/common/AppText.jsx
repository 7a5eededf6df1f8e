import { Text } from "react-native";
import { FIXED_LAYOUT_FONT_SCALE } from "../../theme/tokens";
import useStyles from "./AppText.styles";

const MAX_FONT_SCALE = 2;

/** `variant` and `tone` are keys of AppText.styles.js. */
export default function AppText({
  variant = "body",
  tone = "primary",
  isFixedLayout = false,
  style,
  ...textProps
}) {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={isFixedLayout ? FIXED_LAYOUT_FONT_SCALE : MAX_FONT_SCALE}
      style={[styles[variant], styles[tone], style]}
      {...textProps}
    />
  );
}
