import { StyleSheet } from "react-native";
import { SIZES } from "../../theme/tokens";

const LABEL_HEIGHT = 26;

export const LABEL_HIT_SLOP = (SIZES.touchTarget - LABEL_HEIGHT) / 2;

export default StyleSheet.create({
  note: { textAlign: "center" },
  // Above the ruler, so that the labels' hit slop is not covered by it.
  readout: { zIndex: 1, flexDirection: "row", alignItems: "center", marginBottom: -6 },
  edgeLabel: { minHeight: LABEL_HEIGHT, justifyContent: "center", paddingHorizontal: 6 },
  span: { flex: 1, textAlign: "center" },
});
