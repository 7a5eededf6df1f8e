import { createThemedStyles } from "../../theme/themes";
import { RADII, SIZES } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginBottom: 3 },
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 4,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  stacked: { flexDirection: "column", gap: 2, paddingVertical: 7 },
  active: { borderColor: theme.accentBorder, backgroundColor: theme.accentTint },
}));
