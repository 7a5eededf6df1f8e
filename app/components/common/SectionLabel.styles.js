import { StyleSheet } from "react-native";

export default StyleSheet.create({
  label: { paddingHorizontal: 6, paddingTop: 12, paddingBottom: 8, fontSize: 11 },
});
