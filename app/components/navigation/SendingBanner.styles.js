import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES } from "../../theme/tokens";

export default StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    overflow: "hidden",
    marginHorizontal: SIZES.screenPadding,
    marginBottom: 8,
    paddingLeft: 12,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.dangerBorder,
    backgroundColor: COLORS.dangerTint,
  },
  status: { flex: 1 },
  stopButton: {
    alignSelf: "stretch",
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: 14,
    backgroundColor: COLORS.danger,
  },
});
