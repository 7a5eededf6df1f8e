import { StyleSheet } from "react-native";
import { SIZES } from "../../theme/tokens";

export default StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 1 },
  content: { gap: 3, paddingHorizontal: SIZES.screenPadding, paddingTop: 10 },
});
