import { createThemedStyles } from "../../theme/themes";

export const THUMB_TRAVEL = 24;

export default createThemedStyles((theme) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: theme.borderStrong,
    backgroundColor: theme.border,
  },
  trackOn: { borderColor: theme.accent, backgroundColor: theme.accentTint },
  thumb: { width: 20, height: 20, borderRadius: 7, backgroundColor: theme.textSecondary },
  thumbOn: { backgroundColor: theme.accent, boxShadow: `0 0 10px ${theme.accentBorder}` },
}));
