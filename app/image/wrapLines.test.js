import * as fc from "fast-check";
import { getResolutionPreset } from "../dsp/presets";
import { MAX_LINE_COUNT } from "./text";
import { wrapLines } from "./wrapLines";

const PROPERTY_OPTIONS = { seed: 73, numRuns: 300 };
const anyLine = fc.stringMatching(/^[A-H][A-H ]{0,58}[A-H]$/, { size: "max" });

function wrapText(text) {
  const typedLines = text.split("\n").map((line) => [...line]);
  return wrapLines(typedLines, getResolutionPreset("QUICK"));
}

test("one typed line wraps at spaces", () => {
  expect(wrapText("CQ DE N0CALL")).toEqual(["CQ DE", "N0CALL"]);
});

test("a long callsign stays whole", () => {
  expect(wrapText("DE VP2E/N0CALL/QRP")).toEqual(["DE", "VP2E/N0CALL/QRP"]);
});

test("short typed lines stay as typed", () => {
  expect(wrapText("CQ CQ CQ CQ\nK")).toEqual(["CQ CQ CQ CQ", "K"]);
});

test("a word of 60 characters splits into equal lines", () => {
  expect(wrapText("A".repeat(60))).toEqual(Array(4).fill("A".repeat(15)));
});

test("wrapping loses only spaces", () => {
  const property = fc.property(anyLine, (text) => {
    expect(wrapText(text).join("").replaceAll(" ", "")).toBe(text.replaceAll(" ", ""));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("wrapping gives at most four lines", () => {
  const property = fc.property(anyLine, (text) => {
    expect(wrapText(text).length).toBeLessThanOrEqual(MAX_LINE_COUNT);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
