import { StyleSheet } from "react-native";
import { COLORS } from "../../theme/tokens";

export default StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  content: { flex: 1, alignItems: "center" },
});
