import { createThemedStyles } from "../../theme/themes";
import { RADII } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 5,
  },
  badge: {
    paddingHorizontal: 5,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: theme.accentBorder,
  },
}));
