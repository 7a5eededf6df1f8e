import { StyleSheet } from "react-native";
import { OPACITIES } from "../../theme/tokens";

export default StyleSheet.create({
  area: { flex: 1, justifyContent: "center" },
  fill: { flex: 1 },
  stale: { opacity: OPACITIES.disabled },
});
