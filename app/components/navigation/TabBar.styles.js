import { createThemedStyles } from "../../theme/themes";

export default createThemedStyles((theme) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: theme.border,
    backgroundColor: theme.background,
  },
  tab: { flex: 1, minHeight: 52, alignItems: "center", justifyContent: "center", gap: 2 },
  indicator: { position: "absolute", top: 0, right: -10, width: 7, height: 7, borderRadius: 4 },
  sendingIndicator: { backgroundColor: theme.danger },
  listeningIndicator: { backgroundColor: theme.accent },
}));
