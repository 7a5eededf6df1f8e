import { StyleSheet } from "react-native";
import { RADII } from "../../theme/tokens";

export default StyleSheet.create({
  card: { flexDirection: "row", gap: 12, padding: 10 },
  sample: { width: "48%", aspectRatio: 1.2, borderRadius: RADII.control },
  text: { flex: 1, gap: 4 },
});
