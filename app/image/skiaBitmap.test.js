import { halveBitmap, runWithDisposal } from "./skiaBitmap";

test("tracked objects are disposed when the callback throws", () => {
  const skiaObject = { dispose: jest.fn() };
  function failAfterTracking(track) {
    track(skiaObject);
    throw new Error("draw failed");
  }
  expect(() => runWithDisposal(failAfterTracking)).toThrow("draw failed");
  expect(skiaObject.dispose).toHaveBeenCalledTimes(1);
});

test("halving averages 2x2 pixels", () => {
  const rgba = Uint8Array.from([0, 40, 80, 200].flatMap((grey) => [grey, grey, grey, 255]));
  expect([...halveBitmap({ rgba, width: 2, height: 2 }).rgba]).toEqual([80, 80, 80, 255]);
});
