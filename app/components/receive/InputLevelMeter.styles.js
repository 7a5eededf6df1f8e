import { createThemedStyles } from "../../theme/themes";

export default createThemedStyles((theme) => ({
  meter: { flexDirection: "row", gap: 2 },
  segment: { width: 3, height: 11, borderRadius: 1, backgroundColor: theme.borderStrong },
  lit: { backgroundColor: theme.accent },
  clipping: { backgroundColor: theme.danger },
}));
