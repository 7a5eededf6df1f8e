export const COLOR_COUNT = 256;

const SDR_STOPS = ["#000000", "#0000ff", "#00ffff", "#00ff00", "#ffff00", "#ff8000", "#ff0000"];

function getColorStops(palette, phosphorColor) {
  if (palette === "sdr") return SDR_STOPS;
  if (palette === "grey") return ["#000000", "#ffffff"];
  if (palette === "phosphor") return ["#000000", phosphorColor, "#ffffff"];
  throw new RangeError(`palette must be sdr, phosphor or grey, got ${palette}`);
}

function parseHexColor(color) {
  return [1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16));
}

/**
 * Returns COLOR_COUNT opaque RGBA entries, weakest level first.
 * phosphorColor ("#rrggbb") is the middle stop of the "phosphor" palette.
 */
export function createColorTable(palette = "sdr", phosphorColor) {
  const stops = getColorStops(palette, phosphorColor).map(parseHexColor);
  const table = new Uint8Array(COLOR_COUNT * 4).fill(255);
  for (let index = 0; index < COLOR_COUNT; index++) {
    const position = (index / (COLOR_COUNT - 1)) * (stops.length - 1);
    const stopIndex = Math.min(Math.floor(position), stops.length - 2);
    const fraction = position - stopIndex;
    for (let channel = 0; channel < 3; channel++) {
      const start = stops[stopIndex][channel];
      const end = stops[stopIndex + 1][channel];
      table[index * 4 + channel] = Math.round(start + fraction * (end - start));
    }
  }
  return table;
}
