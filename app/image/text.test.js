import { loadTestTypeface } from "../../test/support/typeface";
import { findMissingCharacters, splitPaintableLines } from "./text";

const typeface = loadTestTypeface();

function joinPaintableLines(text) {
  return splitPaintableLines(text, typeface).map((characters) => characters.join(""));
}

test.each([
  ["Latin, Cyrillic and typographic quotes", "Ø ß é Ł\nПривет “73”", []],
  ["a repeated ideograph", "日本日", ["日", "本"]],
  ["an emoji with a skin tone", "73 👍🏽", ["👍🏽"]],
  ["joined emoji", "👨‍👩‍👧", ["👨‍👩‍👧"]],
  ["adjacent flags", "🇯🇵🇧🇷", ["🇯🇵", "🇧🇷"]],
  ["a keycap", "7\uFE0F\u20E3", ["7\uFE0F\u20E3"]],
  ["invisible characters", "A\u200B\u202A\u0000\tB", []],
])("findMissingCharacters handles %s", (_name, text, expected) => {
  expect(findMissingCharacters(text, typeface)).toEqual(expected);
});

test("a missing character is not painted", () => {
  expect(joinPaintableLines("7📻3")).toEqual(["73"]);
});

test("half of a surrogate pair is not painted", () => {
  expect(joinPaintableLines("73\uD83D")).toEqual(["73"]);
});

test("a decomposed accent is composed", () => {
  expect(joinPaintableLines("e\u0301")).toEqual(["\u00E9"]);
});

test("outer spaces and blank lines are dropped, and inner ones kept", () => {
  expect(joinPaintableLines("\n CQ  CQ \r\n\r\nK\n")).toEqual(["CQ  CQ", "", "K"]);
});
