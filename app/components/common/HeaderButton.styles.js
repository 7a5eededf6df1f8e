import { createThemedStyles } from "../../theme/themes";
import { RADII, SIZES } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  button: {
    minWidth: SIZES.headerButton,
    height: SIZES.headerButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: theme.border,
  },
  toggle: { flexDirection: "row", gap: 6, paddingHorizontal: 10 },
  toggleOn: { borderColor: theme.accentBorder, backgroundColor: theme.accentTint },
}));
