export const COLOR_COUNT = 256;

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const SDR_STOPS = ["#000000", "#0000ff", "#00ffff", "#00ff00", "#ffff00", "#ff8000", "#ff0000"];

function getColorStops(palette, phosphorColor) {
  if (palette === "sdr") return SDR_STOPS.map(parseHexColor);
  if (palette === "grey") return [BLACK, WHITE];
  if (palette === "phosphor") {
    const phosphor = parseHexColor(phosphorColor);
    return [
      BLACK,
      mixColors(BLACK, phosphor, 0.35),
      mixColors(BLACK, phosphor, 0.85),
      mixColors(phosphor, WHITE, 0.75),
    ];
  }
  throw new RangeError(`palette must be sdr, phosphor or grey, got ${palette}`);
}

function mixColors(start, end, fraction) {
  return start.map((value, channel) => Math.round(value + fraction * (end[channel] - value)));
}

function parseHexColor(color) {
  return [1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16));
}

/**
 * Returns COLOR_COUNT opaque RGBA entries, weakest level first.
 * phosphorColor ("#rrggbb") is the hue of the "phosphor" palette.
 */
export function createColorTable(palette = "sdr", phosphorColor) {
  const stops = getColorStops(palette, phosphorColor);
  const table = new Uint8Array(COLOR_COUNT * 4).fill(255);
  for (let index = 0; index < COLOR_COUNT; index++) {
    const position = (index / (COLOR_COUNT - 1)) * (stops.length - 1);
    const stopIndex = Math.min(Math.floor(position), stops.length - 2);
    const fraction = position - stopIndex;
    table.set(mixColors(stops[stopIndex], stops[stopIndex + 1], fraction), index * 4);
  }
  return table;
}
