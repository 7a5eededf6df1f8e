import { StyleSheet } from "react-native";
import { COLORS } from "../../theme/tokens";

export default StyleSheet.create({
  // Hides the first row's divider under the card's border.
  rows: { marginTop: -1 },
  row: {
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 1 },
});
