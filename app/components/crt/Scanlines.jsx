import { StyleSheet } from "react-native";
import Svg, { Line } from "react-native-svg";
import { COLORS } from "../../theme/tokens";

/** Wider than any screen: one dashed vertical stroke draws every scanline. */
const STROKE_WIDTH = 4000;

/** Faint scanlines for the CRT's chrome. Never place them over waterfall data. */
export default function Scanlines() {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Line
        y2="100%"
        stroke={COLORS.background}
        strokeOpacity={0.5}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray="1 2"
      />
    </Svg>
  );
}
