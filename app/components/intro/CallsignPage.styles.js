import { StyleSheet } from "react-native";

export default StyleSheet.create({
  preview: { flex: 1, marginHorizontal: 40, marginVertical: 30 },
});
