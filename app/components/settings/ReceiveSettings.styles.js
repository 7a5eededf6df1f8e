import { StyleSheet } from "react-native";
import { RADII } from "../../theme/tokens";

export default StyleSheet.create({
  palettes: { flexDirection: "row", gap: 8, marginTop: 2 },
  palette: { flex: 1, gap: 6, borderRadius: RADII.control },
  ramp: { width: "100%", height: 18, overflow: "hidden", borderRadius: RADII.chip },
});
