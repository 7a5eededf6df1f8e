import { createThemedStyles } from "../../theme/themes";
import { RADII, SIZES } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  dialog: {
    width: "86%",
    maxWidth: SIZES.overlayMaxWidth,
    maxHeight: "88%",
    borderRadius: RADII.crt,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: 10, padding: 20, paddingBottom: 0 },
  actions: { gap: 8, padding: 20, paddingTop: 14 },
}));
