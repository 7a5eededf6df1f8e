import { createThemedStyles } from "../../theme/themes";
import { RADII } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  tile: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
  },
  accent: { backgroundColor: theme.accentTint },
  danger: { backgroundColor: theme.dangerTint },
}));
