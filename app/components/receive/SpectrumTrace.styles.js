import { StyleSheet } from "react-native";

export default StyleSheet.create({
  area: { height: "19%" },
});
