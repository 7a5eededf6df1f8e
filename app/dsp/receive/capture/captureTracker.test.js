import {
  createSilence,
  createTone,
  drawImage,
  joinSignals,
  receiveSignal,
  scaleSignal,
  transmitImage,
} from "../../../../test/support/channel";
import { createRandom } from "../../../../test/support/random";
import { DEFAULT_RANGE } from "../../frequencyRange";
import { getResolutionPreset, SAMPLE_RATE_HZ } from "../../presets";

const drawGradient = (x) => x;

function transmit(resolution, computeBrightness = drawGradient, options = {}) {
  const image = drawImage(getResolutionPreset(resolution), computeBrightness);
  return transmitImage(image, { ...DEFAULT_RANGE, random: createRandom(1), ...options });
}

function receive(...signals) {
  return receiveSignal(joinSignals(...signals), DEFAULT_RANGE);
}

function listStates({ snapshots }) {
  return snapshots.map(({ state, resolution }) => `${state} ${resolution}`);
}

function listResolutions({ captures }) {
  return captures.map(({ resolution }) => resolution);
}

test("an unbroken picture stays in receiving until its own duration has passed", () => {
  expect(listStates(receive(transmit("STANDARD"), createSilence(1)))).toEqual([
    "receiving null",
    "receiving QUICK",
    "receiving STANDARD",
    "complete STANDARD",
    "ended STANDARD",
  ]);
});

test("a capture is complete within half a second of the picture's end", () => {
  const audio = transmit("QUICK");
  const { snapshots } = receive(audio, createSilence(2));
  const { timeS } = snapshots.find(({ state }) => state === "complete");
  expect(timeS).toBeCloseTo(audio.length / SAMPLE_RATE_HZ, 0);
});

test("a complete capture grows when the signal resumes after a black band", () => {
  const audio = transmit("STANDARD", (x, y) => Number(y < 0.2 || y > 0.8));
  expect(listStates(receive(audio)).slice(2)).toEqual([
    "complete QUICK",
    "receiving STANDARD",
    "ended STANDARD",
  ]);
});

test("a signal that ends on the picture's last sample is not partial", () => {
  expect(receive(transmit("QUICK")).captures).toMatchObject([{ state: "ended", isPartial: false }]);
});

test("finish in the middle of a picture keeps it as partial", () => {
  const { captures } = receive(transmit("STANDARD").subarray(0, 7 * SAMPLE_RATE_HZ));
  expect(captures).toMatchObject([
    { resolution: "STANDARD", isPartial: true, reachedLimit: false },
  ]);
});

test.each([1, 0.05])("a second picture 5 s later at gain %d is a second capture", (gain) => {
  const secondAudio = scaleSignal(transmit("STANDARD"), gain);
  const result = receive(transmit("QUICK"), createSilence(5), secondAudio);
  expect(listResolutions(result)).toEqual(["QUICK", "STANDARD"]);
});

test("two pictures with no gap give two whole captures", () => {
  const expected = { resolution: "QUICK", isPartial: false };
  expect(receive(transmit("QUICK"), transmit("QUICK")).captures).toMatchObject([
    expected,
    expected,
  ]);
});

test("a weaker header tone ends a picture that was cut short", () => {
  const cutAudio = transmit("STANDARD").subarray(0, 6 * SAMPLE_RATE_HZ);
  const { captures } = receive(cutAudio, createSilence(1), scaleSignal(transmit("QUICK"), 0.1));
  expect(captures).toMatchObject([{ isPartial: true }, { resolution: "QUICK" }]);
});

test.each([0.4, 1])("a thin centre line down to %d of the height is not a header", (bottom) => {
  const audio = transmit("STANDARD", (x, y) =>
    Number(y < 0.2 || (y < bottom && Math.abs(x - 0.5) < 0.005)),
  );
  expect(listResolutions(receive(audio))).toEqual(["STANDARD"]);
});

test.each([0.8, 20])(
  "a tone of %d s alone leaves receiving within 6 s, with no preset",
  (durationS) => {
    const { snapshots } = receive(createTone({ frequencyHz: 1500, durationS }), createSilence(8));
    expect(snapshots.findLast(({ timeS }) => timeS <= 6)).toMatchObject({
      state: expect.stringMatching(/complete|ended/),
      resolution: null,
    });
  },
);

test("recording ends after SLOW's duration", () => {
  const { snapshots } = receive(transmit("QUICK"), createSilence(100));
  expect(snapshots.at(-1).timeS).toBeCloseTo(88.5, 0);
});

test("a picture longer than six minutes ends at the limit and says so", () => {
  const range = { fMinHz: 1300, fMaxHz: 1700 };
  const start = transmit("QUICK", drawGradient, range);
  const continuation = new Array(17).fill(start.subarray(SAMPLE_RATE_HZ));
  expect(receiveSignal(joinSignals(start, ...continuation), range).snapshots.at(-1)).toMatchObject({
    resolution: "SLOW",
    reachedLimit: true,
    timeS: expect.closeTo(361, 0),
  });
});
