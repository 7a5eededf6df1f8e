import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const IDENTITY = { scale: 1, x: 0, y: 0 };

/** Limits the translation so that the scaled content still covers the viewport. */
function constrainTransform({ scale, x, y }, viewport) {
  "worklet";
  const maxX = ((scale - 1) * viewport.width) / 2;
  const maxY = ((scale - 1) * viewport.height) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales by `factor` while the content under (focalX, focalY) stays there. */
function zoomTransform(transform, factor, focalX, focalY, viewport) {
  "worklet";
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const x = (focalX - viewport.width / 2) * (1 - ratio) + transform.x * ratio;
  const y = (focalY - viewport.height / 2) * (1 - ratio) + transform.y * ratio;
  return constrainTransform({ scale, x, y }, viewport);
}

/** Pinch, pan and double-tap zoom for content that fills a viewport of the given size. */
export function useZoomGesture(viewport) {
  const transform = useSharedValue(IDENTITY);

  const pinch = Gesture.Pinch()
    .withTestId("zoom-pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      transform.set(zoomTransform(transform.get(), scaleChange, focalX, focalY, viewport));
    });
  const pan = Gesture.Pan()
    .withTestId("zoom-pan")
    .averageTouches(true)
    .onTouchesMove((event, stateManager) => {
      "worklet";
      // Unzoomed, one finger scrolls the screen.
      if (event.numberOfTouches === 1 && transform.get().scale === 1) stateManager.fail();
    })
    .onChange(({ changeX, changeY }) => {
      "worklet";
      const { scale, x, y } = transform.get();
      transform.set(constrainTransform({ scale, x: x + changeX, y: y + changeY }, viewport));
    });
  const doubleTap = Gesture.Tap()
    .withTestId("zoom-double-tap")
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      "worklet";
      const isZoomed = transform.get().scale > 1;
      transform.set(
        withTiming(isZoomed ? IDENTITY : zoomTransform(IDENTITY, DOUBLE_TAP_SCALE, x, y, viewport)),
      );
    });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), contentStyle };
}
