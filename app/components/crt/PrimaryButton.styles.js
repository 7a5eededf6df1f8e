import { createThemedStyles } from "../../theme/themes";
import { SIZES } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  button: {
    width: SIZES.primaryButton,
    height: SIZES.primaryButton,
    borderRadius: 30,
    borderWidth: 4,
    borderColor: theme.accent,
    boxShadow: `0 0 16px ${theme.accentBorder}`,
  },
  busy: { borderColor: theme.accentBorder, boxShadow: `0 0 16px ${theme.accentTint}` },
  onAir: { borderColor: theme.danger, boxShadow: `0 0 16px ${theme.dangerBorder}` },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 26,
  },
  progress: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: theme.accentTint,
  },
  label: { fontSize: 14, letterSpacing: 0.5 },
}));
