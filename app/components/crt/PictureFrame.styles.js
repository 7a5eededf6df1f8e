import { createThemedStyles } from "../../theme/themes";
import { RADII } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  frame: {
    width: "100%",
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: theme.borderStrong,
    backgroundColor: theme.background,
  },
}));
