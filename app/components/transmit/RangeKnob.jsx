import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { EDGE_LABELS } from "../../hooks/transmit/useRangeEditor";
import { useDragGesture } from "../../hooks/useDragGesture";
import { formatHz } from "../../utils/format";
import { convertHzToPosition, convertPositionToHz } from "../../utils/rangeScale";
import useStyles from "./RangeKnob.styles";

const ACCESSIBILITY_STEPS_HZ = { increment: 50, decrement: -50 };
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The knob of one range edge. It sits outside the range, beside the edge's position `x`. */
export default function RangeKnob({ edge, frequencyHz, x, trackWidth, disabled, onMove }) {
  const styles = useStyles();
  const drag = useDragGesture(frequencyHz, (startHz, { translationX }) =>
    onMove(convertPositionToHz(convertHzToPosition(startHz) + translationX / trackWidth)),
  );

  function handleAccessibilityAction({ nativeEvent }) {
    if (!disabled) onMove(frequencyHz + ACCESSIBILITY_STEPS_HZ[nativeEvent.actionName]);
  }

  return (
    <GestureDetector
      gesture={drag.withTestId(`${edge}-drag`).enabled(!disabled).activeOffsetX([-3, 3])}
    >
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={EDGE_LABELS[edge]}
        aria-valuetext={formatHz(frequencyHz)}
        aria-disabled={disabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.touchArea, styles[edge], { left: x }]}
      >
        <View style={styles.knob}>
          <View style={styles.needle} />
        </View>
      </View>
    </GestureDetector>
  );
}
