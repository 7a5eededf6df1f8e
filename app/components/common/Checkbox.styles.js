import { StyleSheet } from "react-native";
import { SIZES } from "../../theme/tokens";

export default StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, flexDirection: "row", alignItems: "center", gap: 10 },
  label: { flex: 1 },
});
