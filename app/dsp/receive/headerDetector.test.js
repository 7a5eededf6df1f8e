import {
  addNoise,
  addRoomEcho,
  createSilence,
  createTone,
  drawImage,
  joinSignals,
  mixSignals,
  receiveSignal,
  shiftFrequency,
  transmitImage,
} from "../../../test/support/channel";
import { createRandom } from "../../../test/support/random";
import { DEFAULT_RANGE } from "../frequencyRange";
import { getResolutionPreset } from "../presets";

/** Offsets of a transmission that cover one waterfall row. */
const OFFSETS_S = [0, 0.017, 0.034, 0.051, 0.068];

function transmitGradient(headerToneMs) {
  const image = drawImage(getResolutionPreset("QUICK"), (x) => x);
  return transmitImage(image, { ...DEFAULT_RANGE, headerToneMs, random: createRandom(1) });
}

function detectTones(samples, range = DEFAULT_RANGE) {
  return receiveSignal(samples, range).headerTones;
}

function countTonesByOffset(samples) {
  return OFFSETS_S.map(
    (offsetS) => detectTones(joinSignals(createSilence(offsetS), samples)).length,
  );
}

test("a header tone is reported with its frequency once it has been held", () => {
  expect(detectTones(transmitGradient(800))).toEqual([{ timeMs: 597, frequencyHz: 1500 }]);
});

test.each([600, 2000])("a header tone of %i ms is reported once at any offset", (headerToneMs) => {
  expect(countTonesByOffset(transmitGradient(headerToneMs))).toEqual([1, 1, 1, 1, 1]);
});

test.each([300, 400])("a header tone of %i ms is never reported", (headerToneMs) => {
  expect(countTonesByOffset(transmitGradient(headerToneMs))).toEqual([0, 0, 0, 0, 0]);
});

test.each([-20, 20])(
  "the header is found through noise, echo and %i Hz of mistuning",
  (shiftHz) => {
    const random = createRandom(2);
    const echoed = addRoomEcho(shiftFrequency(transmitGradient(800), shiftHz), { random });
    expect(detectTones(addNoise(echoed, { snrDb: 10, random }))).toMatchObject([
      { frequencyHz: 1500 + shiftHz },
    ]);
  },
);

test("the header is found in a range of 200 Hz", () => {
  const tone = createTone({ frequencyHz: 100, durationS: 0.6 });
  expect(detectTones(tone, { fMinHz: 0, fMaxHz: 200 })).toMatchObject([{ frequencyHz: 100 }]);
});

test.each([
  [1470, 1],
  [1530, 1],
  [1466, 0],
  [1534, 0],
])("a tone at %i Hz is reported %i times around a centre of 1500 Hz", (frequencyHz, count) => {
  expect(detectTones(createTone({ frequencyHz, durationS: 1 }))).toHaveLength(count);
});

test("a tone 15 dB above the median bin is not a header", () => {
  const tone = createTone({ frequencyHz: 1500, durationS: 2 });
  expect(detectTones(addNoise(tone, { snrDb: -11, random: createRandom(1) }))).toEqual([]);
});

test("a tone beside another of the same level is not a header", () => {
  const tones = [1500, 900].map((frequencyHz) => createTone({ frequencyHz, durationS: 2 }));
  expect(detectTones(mixSignals(...tones))).toEqual([]);
});

test("a carrier is not reported again after a stronger signal has covered it", () => {
  const interference = createTone({ frequencyHz: 900, durationS: 1 });
  const carrier = createTone({ frequencyHz: 1500, durationS: 1, amplitude: 0.1 });
  const audio = mixSignals(joinSignals(createSilence(1), interference, createSilence(1)), carrier);
  expect(detectTones(audio)).toHaveLength(1);
});
