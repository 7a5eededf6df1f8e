import { measureInputLevel } from "./inputLevel";

test("a negative peak of 0.1 is -20 dB, neither clipping nor silent", () => {
  expect(measureInputLevel(Float32Array.of(0.05, -0.1))).toEqual({
    peakDb: expect.closeTo(-20),
    isClipping: false,
    isSilent: false,
  });
});

test("the largest 16-bit sample is clipping", () => {
  expect(measureInputLevel(Float32Array.of(32767 / 32768)).isClipping).toBe(true);
});

test("one 16-bit step of dither is silent", () => {
  expect(measureInputLevel(Float32Array.of(1 / 32768)).isSilent).toBe(true);
});

test("digital silence has a finite level", () => {
  expect(measureInputLevel(new Float32Array(100)).peakDb).toBe(-140);
});
