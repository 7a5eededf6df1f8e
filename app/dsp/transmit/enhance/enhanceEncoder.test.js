import { compareEncoders } from "../../../../bench/compareEncoders";
import { loadPicture, PICTURE_NAMES } from "../../../../bench/loadPicture";
import { createStressPicture } from "../../../../bench/stressPictures";
import { DEFAULT_RANGE } from "../../frequencyRange";
import { runJobSync } from "../../jobs";
import { createImage, encodeImage } from "../__fixtures__/signals";
import { renderPreview } from "../preview";

describe("against Classic at STANDARD", () => {
  let comparison;
  beforeAll(() => {
    const images = PICTURE_NAMES.map((name) => loadPicture(name, "STANDARD"));
    comparison = compareEncoders(images, DEFAULT_RANGE);
  });

  test("strong-signal fidelity is 5 dB higher", () => {
    expect(comparison.difference.highSnrFidelityDb).toBeGreaterThan(5);
  });

  test("weak-signal fidelity is 4.5 dB higher", () => {
    expect(comparison.difference.lowSnrFidelityDb).toBeGreaterThan(4.5);
  });

  test("PAPR is 5 dB lower", () => {
    expect(comparison.difference.paprDb).toBeLessThan(-5);
  });

  test("out-of-band power is under -80 dB", () => {
    expect(comparison.enhanced.outOfBandDb).toBeLessThan(-80);
  });
});

test.each([
  ["nightPhoto", DEFAULT_RANGE],
  ["portrait", DEFAULT_RANGE],
  ["checker", { fMinHz: 1500, fMaxHz: 2300 }],
  ["circles", { fMinHz: 0, fMaxHz: 10000 }],
])("fidelity is no lower than Classic's for %s at %j", (name, range) => {
  const { difference } = compareEncoders([createStressPicture(name, "QUICK")], range);
  expect(Math.min(difference.highSnrFidelityDb, difference.lowSnrFidelityDb)).toBeGreaterThan(0);
});

test("the black beside text stays 35 dB under the text", () => {
  const { samples } = encodeImage(loadPicture("callsign", "STANDARD"), { enhance: true });
  const { intensities, width } = runJobSync(renderPreview(samples, DEFAULT_RANGE));
  const leftMargin = intensities.filter((_, index) => index % width < 16);
  expect(Math.max(...leftMargin)).toBeLessThan(255 * (1 - 35 / 40));
});

test("a mark on under 0.5% of a dark frame is encoded as Classic", () => {
  const image = createImage((column, row) => (column < 5 && row < 5 ? 1 : 0.02));
  expect(encodeImage(image, { enhance: true }).samples).toEqual(encodeImage(image).samples);
});
