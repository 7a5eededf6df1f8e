import { createThemedStyles } from "../../theme/themes";
import { FONTS } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  // Variants
  display: { fontFamily: FONTS.sansBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.sansBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.sansBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: FONTS.sansBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.sans, fontSize: 12, lineHeight: 17 },
  title: { fontFamily: FONTS.monoBold, fontSize: 17, letterSpacing: 2, textTransform: "uppercase" },
  metric: { fontFamily: FONTS.mono, fontSize: 16, lineHeight: 22 },
  readout: { fontFamily: FONTS.monoBold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONTS.monoBold, fontSize: 12, lineHeight: 16 },
  detail: { fontFamily: FONTS.mono, fontSize: 11, lineHeight: 16 },
  tick: { fontFamily: FONTS.mono, fontSize: 10, lineHeight: 14 },
  label: {
    fontFamily: FONTS.monoBold,
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: "uppercase",
  },

  // Tones
  primary: { color: theme.text },
  secondary: { color: theme.textSecondary },
  accent: { color: theme.accent },
  glow: {
    color: theme.accent,
    textShadowColor: theme.accentBorder,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 8,
  },
  onAccent: { color: theme.textOnAccent },
  warning: { color: theme.warning },
  danger: { color: theme.danger },
}));
