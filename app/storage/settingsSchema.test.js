import * as fc from "fast-check";

import storedSettings from "../../test/fixtures/storage-v1/settings.json";
import { parseSettings } from "./settingsSchema";
import { DEFAULT_SETTINGS } from "./settingsStore";

// Every field of the fixture differs from its default.
const CUSTOM_SETTINGS = parseSettings(storedSettings);

test.each([
  ["theme", "blue"],
  ["headerToneEnabled", "false"],
  ["headerToneMs", 299],
  ["headerToneMs", 2001],
  ["resolution", "quick"],
  ["rxGainDb", -21],
  ["rxGainDb", 41],
  ["rxGainDb", null],
  ["sideband", "AM"],
  ["callsign", "not a callsign"],
  ["callsign", 73],
  ["palette", undefined],
])("%s of %j falls back to its default alone", (field, value) => {
  expect(parseSettings({ ...CUSTOM_SETTINGS, [field]: value })).toEqual({
    ...CUSTOM_SETTINGS,
    [field]: DEFAULT_SETTINGS[field],
  });
});

test.each([
  ["headerToneMs", 300],
  ["headerToneMs", 2000],
  ["rxGainDb", -20],
  ["rxGainDb", 40],
])("%s at its limit of %i is kept", (field, value) => {
  expect(parseSettings({ [field]: value })[field]).toBe(value);
});

test("a stored range is kept exactly when it is within 0-10000 Hz and spans 200 Hz", () => {
  const property = fc.property(
    fc.integer({ min: -500, max: 10500 }),
    fc.oneof(fc.integer({ min: 195, max: 205 }), fc.integer({ min: -1000, max: 11000 })),
    (fMinHz, spanHz) => {
      const range = { fMinHz, fMaxHz: fMinHz + spanHz };
      const isValid = fMinHz >= 0 && range.fMaxHz <= 10000 && spanHz >= 200;
      expect(parseSettings({ ...CUSTOM_SETTINGS, ...range })).toEqual({
        ...CUSTOM_SETTINGS,
        ...(isValid ? range : { fMinHz: 200, fMaxHz: 2800 }),
      });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("any JSON value without known fields gives the defaults", () => {
  const property = fc.property(fc.jsonValue(), (value) => {
    expect(parseSettings(value)).toEqual(DEFAULT_SETTINGS);
  });
  fc.assert(property, { seed: 1 });
});
