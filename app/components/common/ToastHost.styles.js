import { createThemedStyles } from "../../theme/themes";
import { RADII, SIZES } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  card: {
    width: "94%",
    maxWidth: SIZES.overlayMaxWidth,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 10,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: theme.accentBorder,
    backgroundColor: theme.card,
  },
  errorCard: { borderColor: theme.dangerBorder },
  text: { flex: 1 },
}));
