import { createThemedStyles } from "../../theme/themes";
import { SIZES } from "../../theme/tokens";

const KNOB_WIDTH = 18;

export default createThemedStyles((theme) => ({
  touchArea: {
    position: "absolute",
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  fMinHz: { marginLeft: -(SIZES.touchTarget + KNOB_WIDTH) / 2 },
  fMaxHz: { marginLeft: -(SIZES.touchTarget - KNOB_WIDTH) / 2 },
  knob: {
    width: KNOB_WIDTH,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 5,
    borderWidth: 1,
    borderColor: theme.accent,
    backgroundColor: theme.cardRaised,
  },
  needle: { width: 2, height: 18, borderRadius: 1, backgroundColor: theme.accent },
}));
