import {
  convertToDbfs,
  encodeImage,
  findPeak,
  measureAmplitude,
  measureFrequencyHz,
  WHITE_IMAGE,
} from "./__fixtures__/signals";

/** 1,200 ms / 18 words a minute, in samples. */
const DOT_LENGTH = 1600;

function encodeMorseId(morseCallsign, range) {
  const pictureLength = encodeImage(WHITE_IMAGE, range).samples.length;
  return encodeImage(WHITE_IMAGE, { ...range, morseCallsign }).samples.subarray(pictureLength);
}

function sliceDots(samples, startDot, endDot) {
  return samples.subarray(startDot * DOT_LENGTH, endDot * DOT_LENGTH);
}

/** One character per dot duration: "=" for a tone, "_" for silence. */
function readKeying(samples) {
  return Array.from({ length: samples.length / DOT_LENGTH }, (_, dot) =>
    findPeak(sliceDots(samples, dot + 0.25, dot + 1)) > 0 ? "=" : "_",
  ).join("");
}

test("keys the callsign at 18 words a minute, between word gaps", () => {
  const characters = ["===_=_===", "=_===_===_===_===", "=_===", "===_=_=_===_=", "=_===_===_="];
  expect(readKeying(encodeMorseId("K1A/P"))).toBe(`_______${characters.join("___")}_______`);
});

test("peaks at -3 dBFS", () => {
  expect(convertToDbfs(findPeak(encodeMorseId("K1A")))).toBeCloseTo(-3, 2);
});

test.each([
  { rule: "a quarter of the way up", fMinHz: 200, fMaxHz: 2800, expectedHz: 850 },
  { rule: "80 Hz under the centre of", fMinHz: 1400, fMaxHz: 1600, expectedHz: 1420 },
])("is $rule $fMinHz-$fMaxHz Hz", ({ fMinHz, fMaxHz, expectedHz }) => {
  const firstDash = sliceDots(encodeMorseId("K1A", { fMinHz, fMaxHz }), 7.25, 10);
  expect(measureFrequencyHz(firstDash)).toBeCloseTo(expectedHz, 1);
});

test("a key click is 60 dB down 500 Hz from the tone", () => {
  const onset = sliceDots(encodeMorseId("K1A"), 6, 8);
  const [toneDbfs, clickDbfs] = [850, 1350].map((frequencyHz) =>
    convertToDbfs(measureAmplitude(onset, frequencyHz)),
  );
  expect(clickDbfs - toneDbfs).toBeLessThan(-60);
});
