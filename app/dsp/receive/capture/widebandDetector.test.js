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
} from "../../../../test/support/channel";
import { createRandom } from "../../../../test/support/random";
import { DEFAULT_RANGE } from "../../frequencyRange";
import { getResolutionPreset } from "../../presets";

const SHAPES = {
  bars: (x) => Number(x % 0.225 < 0.1),
  gradient: (x) => x * x,
  checkerboard: (x, y) => (Math.floor(5 * x) + Math.floor(4 * y)) % 2,
  circles: (x, y) => Number(Math.hypot(x - 0.5, y - 0.5) % 0.2 < 0.08),
  "one line of strokes": (x, y) => Number(Math.abs(y - 0.5) < 0.1 && x % 0.1 < 0.03),
};

function transmit(resolution, shape, options = {}) {
  const image = drawImage(getResolutionPreset(resolution), SHAPES[shape]);
  return transmitImage(image, { ...DEFAULT_RANGE, random: createRandom(1), ...options });
}

function createNoise(durationS, snrDb) {
  return addNoise(createSilence(durationS), { snrDb, random: createRandom(3) });
}

function inferResolutions(samples, range = DEFAULT_RANGE) {
  return receiveSignal(samples, range).captures.map(({ resolution }) => resolution);
}

test.each([
  ["QUICK", "bars"],
  ["QUICK", "one line of strokes"],
  ["STANDARD", "gradient"],
  ["STANDARD", "checkerboard"],
  ["STANDARD", "circles"],
  ["DETAIL", "one line of strokes"],
])("%s is inferred for %s through noise, echo and mistuning", (resolution, shape) => {
  const random = createRandom(2);
  const echoed = addRoomEcho(shiftFrequency(transmit(resolution, shape), 20), { random });
  const audio = addNoise(joinSignals(echoed, createSilence(3)), { snrDb: 20, random });
  expect(inferResolutions(audio)).toEqual([resolution]);
});

test.each([
  [200, 2800],
  [1500, 2300],
  [1000, 1200],
  [0, 10000],
])("a Morse ID and VOX hold at %i-%i Hz do not lengthen the picture", (fMinHz, fMaxHz) => {
  const range = { fMinHz, fMaxHz };
  const audio = transmit("QUICK", "gradient", { ...range, morseCallsign: "N0CALL", voxHold: true });
  expect(inferResolutions(audio, range)).toEqual(["QUICK"]);
});

test("1.5 s of reverberation does not lengthen the picture", () => {
  const room = { reverbTimeS: 1.5, echoDb: 0, random: createRandom(2) };
  expect(inferResolutions(addRoomEcho(transmit("QUICK", "bars"), room))).toEqual(["QUICK"]);
});

test("a click does not lengthen the picture", () => {
  const click = joinSignals(createSilence(1), createNoise(0.02, 0), createSilence(1));
  expect(inferResolutions(joinSignals(transmit("QUICK", "bars"), click))).toEqual(["QUICK"]);
});

test("carriers that appear later do not lengthen the picture", () => {
  const carriers = [480, 900, 1230, 2020, 2410]
    .map((frequencyHz) => createTone({ frequencyHz, durationS: 3, amplitude: 0.02 }))
    .reduce(mixSignals);
  expect(inferResolutions(joinSignals(transmit("QUICK", "bars"), carriers))).toEqual(["QUICK"]);
});

test("noise that a radio's AGC restores after the picture does not lengthen it", () => {
  const picture = mixSignals(transmit("QUICK", "circles"), createNoise(4, 35));
  const audio = joinSignals(createNoise(3, 15), picture, createNoise(3, 15));
  expect(inferResolutions(audio)).toEqual(["QUICK"]);
});

test("a picture is found beside a carrier as strong as itself", () => {
  const carrier = createTone({ frequencyHz: 700, durationS: 1, amplitude: 0.2 });
  expect(inferResolutions(mixSignals(transmit("STANDARD", "circles"), carrier))).toEqual([
    "STANDARD",
  ]);
});
