import { createContext, useContext } from "react";
import { Text } from "react-native";
import { FIXED_LAYOUT_FONT_SCALE } from "../../theme/tokens";
import useStyles from "./AppText.styles";

const MAX_FONT_SCALE = 2;

/** True inside geometry that cannot grow with the text, such as the CRT. */
export const FixedLayoutContext = createContext(false);

/** `variant` and `tone` are keys of AppText.styles.js. */
export default function AppText({
  variant = "body",
  tone = "primary",
  isFixedLayout = false,
  style,
  ...textProps
}) {
  const styles = useStyles();
  const isScaleLimited = useContext(FixedLayoutContext) || isFixedLayout;
  return (
    <Text
      maxFontSizeMultiplier={isScaleLimited ? FIXED_LAYOUT_FONT_SCALE : MAX_FONT_SCALE}
      style={[styles[variant], styles[tone], style]}
      {...textProps}
    />
  );
}
