import { StyleSheet } from "react-native";
import { SIZES } from "../../theme/tokens";

export default StyleSheet.create({
  content: { flexGrow: 1, gap: 10, padding: SIZES.screenPadding },
  text: { marginBottom: 10 },
  button: { marginHorizontal: SIZES.screenPadding, marginTop: 8, marginBottom: 12 },
});
