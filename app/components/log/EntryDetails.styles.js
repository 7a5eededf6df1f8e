import { createThemedStyles } from "../../theme/themes";
import { RADII } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  viewer: {
    width: "100%",
    overflow: "hidden",
    borderRadius: RADII.crt,
    borderWidth: 1,
    borderColor: theme.accentBorder,
  },
}));
