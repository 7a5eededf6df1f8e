import { useRef } from "react";
import { Gesture } from "react-native-gesture-handler";

/** A pan gesture that calls onDrag(startValue, event), where startValue is `value` at touch-down. */
export function useDragGesture(value, onDrag) {
  const startValueRef = useRef(value);

  function handleBegin() {
    startValueRef.current = value;
  }

  function handleUpdate(event) {
    onDrag(startValueRef.current, event);
  }

  // eslint-disable-next-line react-hooks/refs -- The builder stores the handlers without calling them.
  return Gesture.Pan().runOnJS(true).onBegin(handleBegin).onUpdate(handleUpdate);
}
