export const MAX_TEXT_LENGTH = 60;
export const MAX_LINE_COUNT = 4;

const MISSING_GLYPH_ID = 0;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;

/** Control and format characters, and surrogates left unpaired by a length limit. */
const INVISIBLE_PATTERN = /^[\p{Cc}\p{Cf}\p{Cs}]+$/u;

// A flag, or a code point with its marks, emoji modifiers, tags and joined emoji.
// Hermes has no Intl.Segmenter.
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D\S?)*/gu;

/** Splits text into lines, each an array of whole NFC characters. */
function splitLines(text) {
  return text
    .normalize("NFC")
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.replace(/\s/g, " ").match(CHARACTER_PATTERN) ?? [])
    .map((characters) => characters.filter((character) => !INVISIBLE_PATTERN.test(character)));
}

function hasGlyphs(character, typeface) {
  return !typeface.getGlyphIDs(character).includes(MISSING_GLYPH_ID);
}

/** Returns the items from the first to the last one for which isContent is true. */
function trimItems(items, isContent) {
  const flags = items.map(isContent);
  return items.slice(flags.indexOf(true), flags.lastIndexOf(true) + 1);
}

/** The distinct characters of `text` that the typeface cannot draw, in order of appearance. */
export function findMissingCharacters(text, typeface) {
  const characters = [...new Set(splitLines(text).flat())];
  return characters.filter((character) => !hasGlyphs(character, typeface));
}

/** Lines of characters, without the missing characters, outer spaces and outer blank lines. */
export function splitPaintableLines(text, typeface) {
  const lines = splitLines(text)
    .map((characters) => characters.filter((character) => hasGlyphs(character, typeface)))
    .map((characters) => trimItems(characters, (character) => character !== " "));
  return trimItems(lines, (characters) => characters.length > 0);
}
