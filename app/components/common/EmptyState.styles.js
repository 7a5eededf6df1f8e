import { StyleSheet } from "react-native";

export default StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  title: { fontSize: 14, textAlign: "center" },
  message: { maxWidth: 270, marginBottom: 6, fontSize: 14, lineHeight: 20, textAlign: "center" },
});
