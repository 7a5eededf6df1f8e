import { findMissingCharacters, MAX_LINE_COUNT, MAX_TEXT_LENGTH } from "../../image/text";

/** Line breaks are not counted. */
export function countCharacters(text) {
  return Array.from(text.normalize("NFC").replace(/[\r\n]/g, "")).length;
}

/** Returns the user-facing reason why the text cannot be painted, if there is one. */
export function findTextError(text, typeface) {
  const missingCharacters = findMissingCharacters(text, typeface);
  if (missingCharacters.length > 0) return `Glowfall can't paint: ${missingCharacters.join(" ")}`;
  if (countCharacters(text) > MAX_TEXT_LENGTH) return `Keep it to ${MAX_TEXT_LENGTH} characters.`;
  if (text.trim().split("\n").length > MAX_LINE_COUNT) return `Keep it to ${MAX_LINE_COUNT} lines.`;
  return undefined;
}
