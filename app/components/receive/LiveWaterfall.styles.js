import { createThemedStyles } from "../../theme/themes";
import { RADII } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  newestButton: {
    position: "absolute",
    top: 8,
    right: 8,
    minHeight: 30,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: theme.accentBorder,
    backgroundColor: theme.background,
  },
}));
