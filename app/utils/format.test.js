import { formatDuration, formatElapsed, formatGain, formatRange } from "./format";

test("a range has thousands separators", () => {
  expect(formatRange({ fMinHz: 200, fMaxHz: 2800 })).toBe("200–2,800");
});

test.each([
  [3.53, "3.5 s"],
  [88.18, "88.2 s"],
  [179.7, "3 min 0 s"],
  [1398.1, "23 min 18 s"],
])("a duration of %d s is formatted as %s", (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [1.1, 2.2, "1.1 / 2.2 s"],
  [65, 350, "1:05 / 5:50"],
])("%d s elapsed of %d s is formatted as %s", (elapsedS, totalS, expected) => {
  expect(formatElapsed(elapsedS, totalS)).toBe(expected);
});

test.each([
  [12, "+12 dB"],
  [0, "0 dB"],
  [-5, "−5 dB"],
])("a gain of %i dB is formatted as %s", (gainDb, expected) => {
  expect(formatGain(gainDb)).toBe(expected);
});
