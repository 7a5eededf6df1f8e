import { DEFAULT_RANGE } from "../frequencyRange";
import { runJobSync } from "../jobs";
import { convertToDbfs, measureAmplitude } from "./__fixtures__/signals";
import { encodeLevelCheck } from "./levelCheck";

const { wavBytes, totalMs } = runJobSync(encodeLevelCheck(DEFAULT_RANGE));
const samples = new Int16Array(wavBytes.buffer, 44);

test("lasts five seconds", () => {
  expect(totalMs).toBe(5000);
  expect(samples).toHaveLength(120000);
});

test("is a -3 dBFS tone at the Morse ID's frequency", () => {
  expect(convertToDbfs(measureAmplitude(samples, 850))).toBeCloseTo(-3, 2);
});
