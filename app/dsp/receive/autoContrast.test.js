import {
  addNoise,
  createSilence,
  createTone,
  drawImage,
  joinSignals,
  mixSignals,
  receiveSignal,
  transmitImage,
} from "../../../test/support/channel";
import { createRandom } from "../../../test/support/random";
import { DEFAULT_RANGE } from "../frequencyRange";
import { getResolutionPreset } from "../presets";
import { createAutoContrast } from "./autoContrast";
import { computeQuantile } from "../statistics";

const LIVE_VIEW = { offset: 0, rowCount: 60 };

function createNoise(durationS, snrDb = 30) {
  return addNoise(createSilence(durationS), { snrDb, random: createRandom(1) });
}

function transmit(resolution, computeBrightness) {
  const random = createRandom(2);
  const image = drawImage(getResolutionPreset(resolution), computeBrightness);
  return addNoise(transmitImage(image, { ...DEFAULT_RANGE, random }), { snrDb: 30, random });
}

const HALF_WHITE_PICTURE = transmit("STANDARD", (x) => Number(x < 0.5));

function fitLevels(samples, range = DEFAULT_RANGE) {
  const { rows } = receiveSignal(samples, range);
  const autoContrast = createAutoContrast();
  const levelsByRow = rows.map((levelsDb) => {
    autoContrast.pushRow(levelsDb);
    return autoContrast.getLevels(LIVE_VIEW);
  });
  return { autoContrast, levelsByRow, levels: levelsByRow.at(-1), lastRow: rows.at(-1) };
}

/** Where the median of levelsDb falls on the colour map: 0 is black and 1 is red. */
function computeColorPosition(levelsDb, { floorDb, ceilingDb }) {
  return (computeQuantile(levelsDb, 0.5) - floorDb) / (ceilingDb - floorDb);
}

test("with no rows the levels are those of the fixed scale", () => {
  expect(createAutoContrast().getLevels(LIVE_VIEW)).toEqual({ floorDb: -100, ceilingDb: 0 });
});

test("a picture's white is near the top of the colour map and its black at the bottom", () => {
  const { levels, lastRow } = fitLevels(HALF_WHITE_PICTURE);
  expect(computeColorPosition(lastRow.subarray(0, 250), levels)).toBeCloseTo(0.75, 0.7);
  expect(computeColorPosition(lastRow.subarray(270), levels)).toBeLessThan(0.05);
});

test.each([
  ["alone", () => createNoise(3)],
  ["after the silence of a starting input", () => joinSignals(createSilence(0.3), createNoise(2))],
  ["15 s after rising by 30 dB", () => joinSignals(createNoise(2, 60), createNoise(15))],
  ["after a dropout", () => joinSignals(createNoise(3), createSilence(0.4), createNoise(1))],
])("noise is black %s", (_, createSamples) => {
  const { levels, lastRow } = fitLevels(createSamples());
  expect(computeColorPosition(lastRow, levels)).toBeLessThan(0);
});

test.each([
  [200, 2800],
  [1400, 1600],
])("a header tone at %i-%i Hz moves the ceiling by under 5 dB", (fMinHz, fMaxHz) => {
  const noise = createNoise(3);
  const tone = joinSignals(
    createSilence(1),
    createTone({ frequencyHz: 1502, durationS: 2, amplitude: 0.1 }),
  );
  const [before, after] = [noise, mixSignals(noise, tone)].map(
    (samples) => fitLevels(samples, { fMinHz, fMaxHz }).levels,
  );
  expect(Math.abs(after.ceilingDb - before.ceilingDb)).toBeLessThan(5);
});

test("a strong carrier moves a picture's ceiling by under 1 dB", () => {
  const carrier = createTone({ frequencyHz: 2203, durationS: 1 });
  const { ceilingDb } = fitLevels(mixSignals(HALF_WHITE_PICTURE, carrier)).levels;
  expect(Math.abs(ceilingDb - fitLevels(HALF_WHITE_PICTURE).levels.ceilingDb)).toBeLessThan(1);
});

test.each(["floorDb", "ceilingDb"])("%s moves by under 0.3 dB per row within a picture", (key) => {
  const valuesDb = fitLevels(HALF_WHITE_PICTURE).levelsByRow.map((levels) => levels[key]);
  const stepsDb = valuesDb.slice(36).map((valueDb, index) => valueDb - valuesDb[35 + index]);
  expect(Math.max(...stepsDb.map(Math.abs))).toBeLessThan(0.3);
});

test("a long white picture is not taken for noise", () => {
  const { levels, lastRow } = fitLevels(transmit("DETAIL", () => 1));
  expect(computeColorPosition(lastRow, levels)).toBeGreaterThan(0.5);
});

test("a view dragged back gets the levels that its rows had when live", () => {
  const { autoContrast, levelsByRow } = fitLevels(joinSignals(HALF_WHITE_PICTURE, createNoise(15)));
  expect(autoContrast.getLevels({ ...LIVE_VIEW, offset: 200 })).toEqual(levelsByRow.at(-201));
});
