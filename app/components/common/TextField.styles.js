import { createThemedStyles } from "../../theme/themes";
import { FONTS, RADII, SIZES } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  container: { gap: 6 },
  frame: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  focused: { borderColor: theme.accentBorder },
  invalid: { borderColor: theme.danger },
  labelRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: -6,
    paddingHorizontal: 14,
    paddingTop: 10,
  },
  input: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
    color: theme.text,
    fontFamily: FONTS.sansBold,
    fontSize: 16,
    // The frame shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  monospace: { fontFamily: FONTS.monoBold },
  multiline: { minHeight: 84, textAlignVertical: "top" },
  message: { paddingHorizontal: 4 },
}));
