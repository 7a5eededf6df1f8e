import { StyleSheet } from "react-native";

export default StyleSheet.create({
  area: { flex: 1 },
});
