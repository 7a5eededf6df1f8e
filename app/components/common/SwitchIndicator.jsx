import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import useStyles, { THUMB_TRAVEL } from "./SwitchIndicator.styles";

/** The drawing of a switch. The enclosing pressable carries the role and the state. */
export default function SwitchIndicator({ value }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
    </View>
  );
}
