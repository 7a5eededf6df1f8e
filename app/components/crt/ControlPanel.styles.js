import { StyleSheet } from "react-native";
import { COLORS, SIZES } from "../../theme/tokens";

export default StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 1 },
  cue: { alignItems: "center", marginBottom: -4, borderTopWidth: 1, borderTopColor: COLORS.border },
  content: { gap: 3, paddingHorizontal: SIZES.screenPadding, paddingTop: 10 },
});
