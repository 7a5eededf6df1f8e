import { parseFrequencyHz } from "./parseFrequency";

test.each(["2800", " 2800 ", "2,800", "2.800", "2 800 Hz"])("%j is 2800 Hz", (text) => {
  expect(parseFrequencyHz(text)).toBe(2800);
});

test.each(["", "2.8", "-200", "1e3", "high"])("%j is not a frequency", (text) => {
  expect(parseFrequencyHz(text)).toBeNaN();
});
