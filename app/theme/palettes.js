import { createColorTable } from "../image/colorMaps";
import { THEMES } from "./themes";

const colorTables = new Map();

/** Returns the cached colour table of a palette. The phosphor palette follows the theme. */
export function getColorTable({ palette, theme }) {
  const key = `${palette}/${theme}`;
  if (!colorTables.has(key)) colorTables.set(key, createColorTable(palette, THEMES[theme].accent));
  return colorTables.get(key);
}
