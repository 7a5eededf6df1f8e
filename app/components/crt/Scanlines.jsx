import { Line } from "react-native-svg";
import { COLORS } from "../../theme/tokens";
import SvgBackdrop from "./SvgBackdrop";

/** Wider than any screen: one dashed vertical stroke draws every scanline. */
const STROKE_WIDTH = 4000;

/** Faint scanlines for the CRT's chrome. Never place them over waterfall data. */
export default function Scanlines() {
  return (
    <SvgBackdrop>
      <Line
        y2="100%"
        stroke={COLORS.background}
        strokeOpacity={0.5}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray="1 2"
      />
    </SvgBackdrop>
  );
}
