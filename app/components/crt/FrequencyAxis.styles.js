import { StyleSheet } from "react-native";

export default StyleSheet.create({
  axis: { flexDirection: "row", justifyContent: "center" },
  label: { paddingVertical: 5, opacity: 0.8 },
  firstLabel: { position: "absolute", left: 12 },
  innerLabel: { width: "25%", textAlign: "center" },
  lastLabel: { position: "absolute", right: 12 },
});
