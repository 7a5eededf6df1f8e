import { createThemedStyles } from "../../theme/themes";

const LINE_HEIGHT = 18;

function createIndicatorStyle(color) {
  return { backgroundColor: color, boxShadow: `0 0 6px ${color}` };
}

export default createThemedStyles((theme) => ({
  container: { borderTopWidth: 1, borderTopColor: theme.accentTint },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 7,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  indicator: { width: 7, height: 7, borderRadius: 4 },
  normal: createIndicatorStyle(theme.accent),
  onAir: createIndicatorStyle(theme.danger),
  warning: createIndicatorStyle(theme.warning),
  text: { flexShrink: 1 },
  // A detail that does not fit wraps onto a second line, which is hidden.
  details: {
    flex: 1,
    height: LINE_HEIGHT,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    overflow: "hidden",
  },
  lineStart: { width: 1, height: LINE_HEIGHT },
  detail: { maxWidth: 110, marginLeft: 8 },
  hint: { marginTop: -6, paddingLeft: 28, paddingRight: 14, paddingBottom: 9 },
}));
