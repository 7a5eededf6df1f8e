import { View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import useStyles from "./SlidingWaterfall.styles";

/**
 * Slides its children in as a waterfall would draw them, behind a cursor at the shared value
 * `progress` (0-1). With reduced motion the children stay still and only the cursor moves.
 */
export default function SlidingWaterfall({ progress, hasCursor, scrollsUpward = false, children }) {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const travel = (scrollsUpward ? -1 : 1) * (size?.height ?? 0);

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isMotionReduced ? 0 : (progress.get() - 1) * travel }],
  }));
  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * travel }],
  }));

  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      {hasCursor && (
        <Animated.View
          testID="send-cursor"
          style={[styles.cursor, scrollsUpward ? styles.fromBottom : styles.fromTop, cursorStyle]}
        />
      )}
    </View>
  );
}
