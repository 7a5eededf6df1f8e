import { createThemedStyles } from "../../theme/themes";
import { RADII } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  card: {
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    overflow: "hidden",
    padding: 8,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  selected: { borderColor: theme.accent, backgroundColor: theme.accentFaint },
}));
