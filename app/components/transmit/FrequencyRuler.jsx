import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { useTheme } from "../../theme/themes";
import { convertHzToPosition } from "../../utils/rangeScale";
import AppText from "../common/AppText";
import styles, { RULER_HEIGHT, TRACK_INSET } from "./FrequencyRuler.styles";
import RangeKnob from "./RangeKnob";

const LABELLED_TICKS_HZ = [0, 1000, 2000, 3000, 5000, 10000];
const TICKS_HZ = [
  ...Array.from({ length: 10 }, (_, index) => index * 100),
  ...Array.from({ length: 10 }, (_, index) => 1000 + index * 200),
  ...Array.from({ length: 15 }, (_, index) => 3000 + index * 500),
];

function RulerScale({ range, convertHzToX }) {
  const theme = useTheme();
  const isInRange = (frequencyHz) => frequencyHz >= range.fMinHz && frequencyHz <= range.fMaxHz;

  function createTickPath(frequencyHz) {
    const length = LABELLED_TICKS_HZ.includes(frequencyHz) ? 20 : 9;
    return `M${convertHzToX(frequencyHz)} ${(RULER_HEIGHT - length) / 2}v${length}`;
  }

  const startX = convertHzToX(range.fMinHz);
  return (
    <View aria-hidden>
      <Svg width="100%" height={RULER_HEIGHT}>
        <Rect
          x={startX}
          y={10}
          width={convertHzToX(range.fMaxHz) - startX}
          height={RULER_HEIGHT - 20}
          fill={theme.accentTint}
        />
        <Path d={TICKS_HZ.map(createTickPath).join("")} stroke={theme.borderStrong} />
        <Path d={TICKS_HZ.filter(isInRange).map(createTickPath).join("")} stroke={theme.accent} />
      </Svg>
      {LABELLED_TICKS_HZ.map((frequencyHz) => (
        <AppText
          key={frequencyHz}
          variant="tick"
          tone="secondary"
          isFixedLayout
          style={[styles.tickLabel, { left: convertHzToX(frequencyHz) }]}
        >
          {frequencyHz === 0 ? "0" : `${frequencyHz / 1000}k`}
        </AppText>
      ))}
    </View>
  );
}

export default function FrequencyRuler({ range, disabled, onMoveEdge }) {
  const [size, handleLayout] = useLayoutSize();
  const trackWidth = size ? size.width - 2 * TRACK_INSET : 0;
  const convertHzToX = (frequencyHz) => TRACK_INSET + convertHzToPosition(frequencyHz) * trackWidth;

  return (
    <View onLayout={handleLayout} style={[styles.ruler, disabled && styles.disabled]}>
      <RulerScale range={range} convertHzToX={convertHzToX} />
      {["fMinHz", "fMaxHz"].map((edge) => (
        <RangeKnob
          key={edge}
          edge={edge}
          frequencyHz={range[edge]}
          x={convertHzToX(range[edge])}
          trackWidth={trackWidth}
          disabled={disabled}
          onMove={(frequencyHz) => onMoveEdge(edge, frequencyHz)}
        />
      ))}
    </View>
  );
}
