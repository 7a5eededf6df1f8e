import { StyleSheet } from "react-native";
import { COLORS, RADII } from "../../theme/tokens";

export default StyleSheet.create({
  card: {
    overflow: "hidden",
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  padded: { gap: 8, padding: 14 },
});
