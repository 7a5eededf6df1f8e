import { computeCorrelation, computeMean } from "../../../bench/scorer/statistics";
import {
  addRoomEcho,
  createSilence,
  createTone,
  drawImage,
  joinSignals,
  mixSignals,
  receiveSignal,
  scaleSignal,
  shiftFrequency,
  transmitImage,
} from "../../../test/support/channel";
import { createRandom } from "../../../test/support/random";
import { DEFAULT_RANGE } from "../frequencyRange";
import { runJobSync } from "../jobs";
import { getResolutionPreset, SAMPLE_RATE_HZ } from "../presets";
import { analyzeCapture } from "./analyzeCapture";
import { createReceiver } from "./receiver";

/** Rings about a point near the top left: a shift of one pixel lowers the correlation. */
function drawRings(resolution) {
  const preset = getResolutionPreset(resolution);
  return drawImage(preset, (x, y) => Number(Math.hypot(x - 0.2, y - 0.3) % 0.25 < 0.125));
}

const IMAGE = drawRings("QUICK");

function transmit(image, options = {}) {
  return transmitImage(image, { ...DEFAULT_RANGE, random: createRandom(1), ...options });
}

function capturePicture(audio, resolution = "QUICK", range = DEFAULT_RANGE) {
  return runJobSync(analyzeCapture(receiveSignal(audio, range).captures[0], resolution));
}

function measureSimilarity({ intensities }, image = IMAGE) {
  return computeCorrelation(intensities, image.pixels);
}

test.each([600, 825, 2000])(
  "the picture after a %i ms header is upright and cropped",
  (headerToneMs) => {
    expect(measureSimilarity(capturePicture(transmit(IMAGE, { headerToneMs })))).toBeGreaterThan(
      0.93,
    );
  },
);

test("25 Hz of mistuning is corrected from the header tone", () => {
  const picture = capturePicture(shiftFrequency(transmit(IMAGE), 25));
  expect(measureSimilarity(picture)).toBeGreaterThan(0.93);
});

test("room echo does not shift the picture", () => {
  const audio = addRoomEcho(transmit(IMAGE), { echoDb: -6, random: createRandom(2) });
  expect(measureSimilarity(capturePicture(audio))).toBeGreaterThan(0.9);
});

test("a signal at -100 dBFS is captured as well as a loud one", () => {
  const picture = capturePicture(scaleSignal(transmit(IMAGE), 1e-5));
  expect(measureSimilarity(picture)).toBeGreaterThan(0.93);
});

test("a range that starts at 0 Hz is captured", () => {
  const range = { fMinHz: 0, fMaxHz: 10000 };
  const picture = capturePicture(transmit(IMAGE, range), "QUICK", range);
  expect(measureSimilarity(picture)).toBeGreaterThan(0.9);
});

test("SLOW at SSTV-FIT arrives whole", () => {
  const range = { fMinHz: 1500, fMaxHz: 2300 };
  const image = drawRings("SLOW");
  const { captures } = receiveSignal(transmit(image, range), range);
  expect(captures).toMatchObject([{ resolution: "SLOW", isPartial: false, reachedLimit: false }]);
  const picture = runJobSync(analyzeCapture(captures[0], "SLOW"));
  expect(measureSimilarity(picture, image)).toBeGreaterThan(0.98);
});

test("white stays white beside a carrier that is far stronger than a pixel", () => {
  const carrier = createTone({ frequencyHz: 700, durationS: 1, amplitude: 0.2 });
  const { intensities } = capturePicture(mixSignals(transmit(IMAGE), carrier));
  const whiteIntensities = intensities.filter((_, index) => IMAGE.pixels[index] === 1);
  expect(computeMean(whiteIntensities)).toBeGreaterThan(200);
});

test("the part that was not received is black and is left out of durationS", () => {
  const picture = capturePicture(transmit(IMAGE).subarray(0, 0.8 * SAMPLE_RATE_HZ + 40 * 1024));
  const firstLitIndex = picture.intensities.findIndex((intensity) => intensity > 0);
  expect(Math.floor(firstLitIndex / picture.width)).toBe(64 - 40);
  expect(picture.durationS).toBeCloseTo(1.71);
});

test("a capture that ended during its header tone gives a black picture", () => {
  const picture = capturePicture(transmit(IMAGE).subarray(0, 0.7 * SAMPLE_RATE_HZ));
  expect(picture).toMatchObject({ intensities: new Uint8Array(80 * 64), durationS: 0 });
});

test("a picture with a black top can be corrected to its longer preset", () => {
  const image = drawImage(getResolutionPreset("STANDARD"), (x, y) => Number(y > 0.8 && x < 0.7));
  const picture = capturePicture(joinSignals(transmit(image), createSilence(1)), "STANDARD");
  expect(measureSimilarity(picture, image)).toBeGreaterThan(0.97);
});

test("samples that arrive between the steps of an analysis do not change its result", () => {
  const onCapture = jest.fn();
  const receiver = createReceiver({ ...DEFAULT_RANGE, onCapture });
  receiver.pushSamples(transmit(IMAGE), SAMPLE_RATE_HZ);
  const [capture] = onCapture.mock.lastCall;
  const expected = runJobSync(analyzeCapture(capture, "STANDARD"));
  const job = analyzeCapture(capture, "STANDARD");
  job.next();
  receiver.pushSamples(transmit(IMAGE, { headerToneMs: 0 }), SAMPLE_RATE_HZ);
  expect(runJobSync(job)).toEqual(expected);
});
