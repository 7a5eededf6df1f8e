import {
  convertToDbfs,
  encodeImage,
  findPeak,
  getRowSamples,
  measureAmplitude,
  measureFrequencyHz,
  PICTURE_LENGTH,
  TOP_LEFT_IMAGE,
  WHITE_IMAGE,
} from "./__fixtures__/signals";

describe("header tone", () => {
  const HEADER_LENGTH = 19200;
  const { samples } = encodeImage(WHITE_IMAGE, { headerToneMs: 800 });
  const header = samples.subarray(0, HEADER_LENGTH);

  test("is at the centre of the range", () => {
    expect(measureFrequencyHz(header.subarray(480, -480))).toBeCloseTo(1500, 2);
  });

  test("has an amplitude of -3 dBFS", () => {
    expect(convertToDbfs(measureAmplitude(header, 1500))).toBeCloseTo(-3, 2);
  });

  test.each([
    ["start", 240],
    ["end", HEADER_LENGTH - 240],
  ])("is at half amplitude 10 ms from its %s", (_, index) => {
    const amplitude = measureAmplitude(header.subarray(index - 32, index + 32), 1500);
    expect(amplitude / findPeak(header)).toBeCloseTo(0.5, 2);
  });

  test("delays the picture by its duration and does not change it", () => {
    expect(samples.slice(HEADER_LENGTH)).toEqual(encodeImage(WHITE_IMAGE).samples.slice());
  });
});

describe("VOX hold", () => {
  function encodeBlackRows(options) {
    return encodeImage(TOP_LEFT_IMAGE, { voxHold: true, ...options }).samples.subarray(1000, 30000);
  }

  test("fills black rows with a -23 dBFS tone at fMinHz", () => {
    expect(convertToDbfs(measureAmplitude(encodeBlackRows(), 200))).toBeCloseTo(-23, 1);
  });

  test("uses 100 Hz for a range that starts at 0 Hz", () => {
    expect(measureFrequencyHz(encodeBlackRows({ fMinHz: 0 }))).toBeCloseTo(100, 1);
  });

  test("continues through the gap before the Morse ID", () => {
    const { samples } = encodeImage(WHITE_IMAGE, { voxHold: true, morseCallsign: "K1A" });
    const gap = getRowSamples(samples.subarray(PICTURE_LENGTH), 2);
    expect(convertToDbfs(findPeak(gap))).toBeCloseTo(-23, 1);
  });

  test("leaves the picture's level unchanged", () => {
    const [plainAmplitude, heldAmplitude] = [false, true].map((voxHold) =>
      measureAmplitude(getRowSamples(encodeImage(WHITE_IMAGE, { voxHold }).samples, 10), 1523),
    );
    expect(heldAmplitude / plainAmplitude).toBeCloseTo(1, 3);
  });

  test.each([false, true])("keeps the whole signal under -2 dBFS when enhance is %s", (enhance) => {
    const options = { enhance, voxHold: true, headerToneMs: 800, morseCallsign: "K1A" };
    expect(convertToDbfs(findPeak(encodeImage(WHITE_IMAGE, options).samples))).toBeLessThan(-2);
  });
});
