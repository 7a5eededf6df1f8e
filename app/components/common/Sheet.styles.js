import { createThemedStyles } from "../../theme/themes";
import { RADII, SIZES } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: SIZES.overlayMaxWidth,
    borderTopLeftRadius: RADII.crt,
    borderTopRightRadius: RADII.crt,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: theme.border,
    backgroundColor: theme.sheet,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: 16,
    paddingBottom: 12,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: 16, paddingBottom: 14 },
}));
