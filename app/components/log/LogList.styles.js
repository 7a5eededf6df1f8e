import { StyleSheet } from "react-native";
import { SIZES } from "../../theme/tokens";

export default StyleSheet.create({
  content: { paddingHorizontal: SIZES.screenPadding, paddingBottom: SIZES.screenPadding },
});
