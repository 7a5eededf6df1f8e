import { createThemedStyles } from "../../theme/themes";
import { RADII } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  drawing: {
    width: "100%",
    aspectRatio: 320 / 110,
    marginBottom: 4,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: theme.accentTint,
    backgroundColor: theme.background,
  },
}));
