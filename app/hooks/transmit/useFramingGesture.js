import { Gesture } from "react-native-gesture-handler";
import { useTransmitter, useTxJob } from "../../context/TransmitProvider";
import { applyGesture } from "../../image/adjustments";

/** Pinch and pan for "fill" framing, on a view of viewSize that shows `frame`. */
export function useFramingGesture(frame, viewSize) {
  const transmitter = useTransmitter();
  const isEnabled = useTxJob((job) => job.adjustments.framing === "fill") && viewSize !== null;

  function applyIncrement(increment) {
    transmitter.setAdjustments(applyGesture(transmitter.store.getState(), frame, increment));
  }

  const pinch = Gesture.Pinch()
    .withTestId("framing-pinch")
    .runOnJS(true)
    .enabled(isEnabled)
    .onChange(({ scaleChange }) => applyIncrement({ scale: scaleChange }));
  const pan = Gesture.Pan()
    .withTestId("framing-pan")
    .runOnJS(true)
    .enabled(isEnabled)
    .onChange(({ changeX, changeY }) =>
      applyIncrement({
        translateX: changeX / viewSize.width,
        translateY: changeY / viewSize.height,
      }),
    );
  return Gesture.Simultaneous(pinch, pan);
}
