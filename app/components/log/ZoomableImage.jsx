import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useZoomGesture } from "../../hooks/log/useZoomGesture";
import { useLayoutSize } from "../../hooks/useLayoutSize";

/** Fills its parent, which must clip it. */
export default function ZoomableImage({ uri, label, onError }) {
  const [size, handleLayout] = useLayoutSize();
  const { gesture, contentStyle } = useZoomGesture(size);
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
        <Animated.View testID="zoom-content" style={[StyleSheet.absoluteFill, contentStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
