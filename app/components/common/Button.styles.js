import { createThemedStyles } from "../../theme/themes";
import { RADII } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  filled: { backgroundColor: theme.accent },
  outlined: { backgroundColor: theme.cardRaised, borderWidth: 1, borderColor: theme.border },
  destructive: { backgroundColor: theme.dangerTint },
  label: { flexShrink: 1, textAlign: "center" },
}));
