import { StyleSheet } from "react-native";

export default StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  card: { flex: 1, minHeight: 66, padding: 0 },
  label: { fontSize: 14 },
});
