import { StyleSheet } from "react-native";

export default StyleSheet.create({
  container: { alignItems: "center", gap: 4, paddingTop: 8 },
  mark: { width: 80, height: 80 },
});
