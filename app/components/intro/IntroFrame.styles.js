import { createThemedStyles } from "../../theme/themes";
import { SIZES } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingLeft: SIZES.screenPadding,
    paddingVertical: 4,
  },
  steps: { flex: 1, flexDirection: "row", gap: 4 },
  step: { width: 16, height: 3, borderRadius: 2, backgroundColor: theme.borderStrong },
  reachedStep: { backgroundColor: theme.accent },
  skipButton: {
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: SIZES.screenPadding,
  },
}));
