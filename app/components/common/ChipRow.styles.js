import { createThemedStyles } from "../../theme/themes";
import { RADII, SIZES } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  row: { flexDirection: "row", flexWrap: "wrap" },
  chip: {
    flexGrow: 1,
    // Just under a quarter, so rounding cannot wrap the fourth chip.
    minWidth: "24.9%",
    minHeight: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: RADII.chip,
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  selectedChip: { backgroundColor: theme.accentFaint, borderBottomColor: theme.accent },
}));
