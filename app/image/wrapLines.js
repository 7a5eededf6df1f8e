import { MAX_CALLSIGN_LENGTH } from "../utils/callsign";
import { MAX_LINE_COUNT } from "./text";

/** Width of a character over the height of a line, in the monospaced font. */
const CELL_ASPECT = 0.65;

/** Index at which the first output line ends. A word as short as a callsign is never split. */
function findBreakIndex(characters, columnCount) {
  if (characters.length <= columnCount) return characters.length;
  const spaceIndex = characters.lastIndexOf(" ", columnCount);
  if (spaceIndex > 0) return spaceIndex;
  const wordLength = [...characters, " "].indexOf(" ");
  return wordLength <= MAX_CALLSIGN_LENGTH ? wordLength : columnCount;
}

function wrapLine(characters, columnCount) {
  const breakIndex = findBreakIndex(characters, columnCount);
  const line = characters.slice(0, breakIndex).join("").trimEnd();
  const remainder = characters.slice(breakIndex);
  const wordIndex = remainder.findIndex((character) => character !== " ");
  return wordIndex < 0 ? [line] : [line, ...wrapLine(remainder.slice(wordIndex), columnCount)];
}

function countColumns(lines) {
  return Math.max(1, ...lines.map((line) => line.length));
}

function computeCellWidth(lines, { width, height }) {
  return Math.min(width / countColumns(lines), (height * CELL_ASPECT) / lines.length);
}

/**
 * Wraps lines of characters into the strings, at most MAX_LINE_COUNT, that give the largest type
 * in `size`. Typed line breaks are kept; where there are any, only long lines are wrapped further.
 */
export function wrapLines(typedLines, size) {
  const minColumnCount = typedLines.length > 1 ? MAX_CALLSIGN_LENGTH : 1;
  let bestLines = typedLines.map((characters) => characters.join(""));
  for (let columnCount = countColumns(typedLines); columnCount >= minColumnCount; columnCount--) {
    const lines = typedLines.flatMap((characters) => wrapLine(characters, columnCount));
    if (lines.length > MAX_LINE_COUNT) break;
    const isLarger = computeCellWidth(lines, size) > computeCellWidth(bestLines, size);
    const isMoreEven =
      lines.length === bestLines.length && countColumns(lines) < countColumns(bestLines);
    if (isLarger || isMoreEven) bestLines = lines;
  }
  return bestLines;
}
