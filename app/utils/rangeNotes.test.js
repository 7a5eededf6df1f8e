import { listRangeNotes } from "./rangeNotes";

test("a 2700 Hz span that ends at 3000 Hz has no note", () => {
  expect(listRangeNotes({ fMinHz: 300, fMaxHz: 3000 })).toEqual([]);
});

test("a span over 2700 Hz notes the HF limit", () => {
  expect(listRangeNotes({ fMinHz: 200, fMaxHz: 2910 })).toEqual([expect.stringContaining("HF")]);
});

test.each([
  [190, 2000],
  [1000, 3010],
])("%i-%i Hz notes the SSB filter", (fMinHz, fMaxHz) => {
  expect(listRangeNotes({ fMinHz, fMaxHz })).toEqual([expect.stringContaining("SSB")]);
});
