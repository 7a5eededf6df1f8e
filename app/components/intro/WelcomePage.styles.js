import { StyleSheet } from "react-native";
import { SIZES } from "../../theme/tokens";

export default StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: SIZES.crtMinHeight,
    marginHorizontal: -SIZES.screenPadding,
  },
  waterfall: { flex: 1 },
});
