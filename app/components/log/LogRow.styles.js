import { StyleSheet } from "react-native";
import { COLORS, RADII } from "../../theme/tokens";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  thumbnail: {
    width: 92,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.control,
    backgroundColor: COLORS.background,
  },
  text: { flex: 1 },
});
