import { StyleSheet } from "react-native";
import { COLORS, SIZES } from "../../theme/tokens";

const HEADER_GAP = 8;

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: HEADER_GAP,
    paddingHorizontal: SIZES.screenPadding,
    paddingTop: 6,
    paddingBottom: 8,
  },
  title: { flex: 1, paddingLeft: 4 },
  centeredTitle: { marginRight: SIZES.headerButton + HEADER_GAP, textAlign: "center" },
  scrollContent: { flexGrow: 1, gap: 10, paddingHorizontal: SIZES.screenPadding },
});
