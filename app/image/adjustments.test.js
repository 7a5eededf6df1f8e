import * as fc from "fast-check";
import { RESOLUTION_PRESETS } from "../dsp/presets";
import {
  applyGesture,
  computeCrop,
  DEFAULT_ADJUSTMENTS,
  MAX_ZOOM,
  rotateSize,
} from "./adjustments";

const FRAME = { width: 100, height: 100 };
const FILL = { ...DEFAULT_ADJUSTMENTS, framing: "fill" };
const source = { kind: "photo", photo: { width: 800, height: 400 } };

function applyGestures(gestures, initialAdjustments = FILL) {
  return gestures.reduce(
    (adjustments, gesture) => applyGesture({ source, adjustments }, FRAME, gesture),
    initialAdjustments,
  );
}

function computeCropAfter(...gestures) {
  return computeCrop({ source, adjustments: applyGestures(gestures) }, FRAME);
}

test("fill starts at the largest centred crop", () => {
  expect(computeCropAfter()).toEqual({ x: 200, y: 0, width: 400, height: 400 });
});

test("the photo follows a pan exactly", () => {
  expect(computeCropAfter({ translateX: 0.25 })).toMatchObject({ x: 100, y: 0 });
});

test("a pan back from beyond the edge moves the photo at once", () => {
  expect(computeCropAfter({ translateX: 5 }, { translateX: -0.1 }).x).toBe(40);
});

test("a pinch keeps the point at the centre of the frame in place", () => {
  const expected = { x: 200, y: 100, width: 200, height: 200 };
  expect(computeCropAfter({ translateX: 0.25 }, { scale: 2 })).toEqual(expected);
});

test.each([
  [0.1, 1],
  [100, MAX_ZOOM],
])("a pinch by %f stops at a zoom of %f", (scale, expectedZoom) => {
  expect(applyGestures([{ scale }]).zoom).toBe(expectedZoom);
});

test("fit ignores gestures", () => {
  expect(applyGestures([{ scale: 2 }], DEFAULT_ADJUSTMENTS)).toBe(DEFAULT_ADJUSTMENTS);
});

test("the crop stays inside the photo after any gestures, rotation and change of preset", () => {
  const anyTranslation = fc.double({ min: -3, max: 3, noNaN: true });
  const anyGesture = fc.record({
    scale: fc.double({ min: 0, max: 4, noNaN: true }),
    translateX: anyTranslation,
    translateY: anyTranslation,
  });
  const anyFrame = fc.constantFrom(...RESOLUTION_PRESETS);
  const property = fc.property(
    fc.array(anyGesture),
    fc.nat(3),
    anyFrame,
    (gestures, quarterTurns, frame) => {
      const adjustments = { ...applyGestures(gestures), quarterTurns };
      const { x, y, width, height } = computeCrop({ source, adjustments }, frame);
      const size = rotateSize(source.photo, quarterTurns);
      const margins = [x, y, size.width - x - width, size.height - y - height];
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
    },
  );
  fc.assert(property, { seed: 73, numRuns: 500 });
});
