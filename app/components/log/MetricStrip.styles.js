import { StyleSheet } from "react-native";
import { COLORS } from "../../theme/tokens";

export default StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", rowGap: 12, paddingVertical: 12 },
  // The negative margin hides the divider of each line's first metric under the card's border.
  metric: {
    flexGrow: 1,
    gap: 2,
    marginLeft: -1,
    paddingLeft: 14,
    paddingRight: 8,
    borderLeftWidth: 1,
    borderLeftColor: COLORS.border,
  },
});
