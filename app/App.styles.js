import { StyleSheet } from "react-native";
import { COLORS } from "./theme/tokens";

export default StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
