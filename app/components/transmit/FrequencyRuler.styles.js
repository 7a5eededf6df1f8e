import { StyleSheet } from "react-native";
import { OPACITIES, SIZES } from "../../theme/tokens";

export const RULER_HEIGHT = SIZES.touchTarget;
/** Room beyond each end of the track for a knob's touch area. */
export const TRACK_INSET = 32;

const TICK_LABEL_WIDTH = 32;

export default StyleSheet.create({
  ruler: { height: RULER_HEIGHT + 12, marginHorizontal: -SIZES.screenPadding },
  disabled: { opacity: OPACITIES.disabled },
  tickLabel: {
    position: "absolute",
    top: RULER_HEIGHT - 5,
    width: TICK_LABEL_WIDTH,
    marginLeft: -TICK_LABEL_WIDTH / 2,
    textAlign: "center",
  },
});
