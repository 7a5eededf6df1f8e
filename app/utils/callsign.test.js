import { isValidCallsign, normalizeCallsign } from "./callsign";

test.each([
  ["n0call", "N0CALL"],
  [" N0 CALL ", "N0CALL"],
  ["n0call / p", "N0CALL/P"],
  ["NØCALL", "N0CALL"],
  ["nøcall", "N0CALL"],
  ["Ｎ０ＣＡＬＬ", "N0CALL"],
])("%j normalises to %s", (input, expected) => {
  expect(normalizeCallsign(input)).toBe(expected);
});

test.each(["N0CALL", "N0CALL/P", "EA8/N0CALL/QRP"])("%s is valid", (callsign) => {
  expect(isValidCallsign(callsign)).toBe(true);
});

test.each(["", "N0", "NOCALL", "12345", "N0CALL/", "N0//P", "N0-CALL", "N0CALLN0CALLN0CALL"])(
  "%j is invalid",
  (callsign) => {
    expect(isValidCallsign(callsign)).toBe(false);
  },
);
