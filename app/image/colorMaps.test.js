import { createColorTable } from "./colorMaps";

function readColor(table, index) {
  return [...table.subarray(index * 4, index * 4 + 3)];
}

test.each([
  ["black", 0, [0, 0, 0]],
  ["blue", 42, [0, 0, 252]],
  ["cyan", 85, [0, 255, 255]],
  ["green", 127, [0, 255, 3]],
  ["yellow", 170, [255, 255, 0]],
  ["orange", 212, [255, 129, 0]],
  ["red", 255, [255, 0, 0]],
])("the SDR palette is %s at index %i", (_, index, expectedColor) => {
  expect(readColor(createColorTable("sdr"), index)).toEqual(expectedColor);
});

test("the grey palette is the identity", () => {
  expect(readColor(createColorTable("grey"), 100)).toEqual([100, 100, 100]);
});

test("the phosphor palette has the hue of phosphorColor", () => {
  expect(readColor(createColorTable("phosphor", "#c86400"), 170)).toEqual([170, 85, 0]);
});
