import { createThemedStyles } from "../../theme/themes";

export default createThemedStyles((theme) => ({
  viewport: { flex: 1, overflow: "hidden" },
  content: { flex: 1 },
  cursor: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: theme.text,
    boxShadow: `0 0 8px 2px ${theme.accent}`,
  },
  fromTop: { top: 0 },
  fromBottom: { bottom: 0 },
}));
