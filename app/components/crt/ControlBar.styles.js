import { createThemedStyles } from "../../theme/themes";
import { RADII, SIZES } from "../../theme/tokens";

export default createThemedStyles((theme) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    paddingTop: 6,
    paddingBottom: 10,
  },
  sideControl: { width: 116, alignItems: "center", gap: 5 },
  tile: {
    width: SIZES.sideControl * 1.25,
    height: SIZES.sideControl,
    alignItems: "center",
    justifyContent: "center",
  },
  framedTile: {
    overflow: "hidden",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: theme.borderStrong,
    backgroundColor: theme.background,
  },
  thumbnail: { position: "absolute", height: SIZES.sideControl - 2 },
  badge: {
    position: "absolute",
    top: -6,
    right: -8,
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.button,
    backgroundColor: theme.accent,
  },
}));
