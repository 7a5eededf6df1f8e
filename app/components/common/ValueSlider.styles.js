import { StyleSheet } from "react-native";
import { OPACITIES, SIZES } from "../../theme/tokens";

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 6 },
  slider: { flex: 1, height: SIZES.touchTarget },
  readout: { minWidth: 52, textAlign: "right" },
  disabled: { opacity: OPACITIES.disabled },
});
