import { createThemedStyles } from "../../theme/themes";
import { RADII, SIZES } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  glow: {
    flexGrow: 1,
    flexShrink: 0,
    flexBasis: SIZES.crtMinHeight,
    marginHorizontal: SIZES.screenPadding,
    borderRadius: RADII.crt,
    boxShadow: `0 0 18px ${theme.accentTint}`,
  },
  glass: {
    flex: 1,
    overflow: "hidden",
    borderRadius: RADII.crt,
    borderWidth: 1,
    borderColor: theme.accentBorder,
    backgroundColor: theme.accentFaint,
  },
}));
