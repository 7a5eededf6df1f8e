/** File systems allow 255 bytes; the rest is for the extension and a recipient's " (1)" suffix. */
const MAX_STEM_BYTES = 240;

// Path separators, and characters that FAT and Windows reject.
const RESERVED_PATTERN = /[/\\:*?"<>|]+/g;
// The same characters, spaces and dots at either end. A leading dot would hide the file.
const EDGE_PATTERN = /^[/\\:*?"<>|. ]+|[/\\:*?"<>|. ]+$/g;
// One control character, direction override (it can disguise the extension) or unpaired surrogate.
const UNPRINTABLE_PATTERN = /^[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069\ud800-\udfff]$/;

/** Counts the decomposed form, in which iOS passes names to the file system. */
function countBytes(character) {
  return new TextEncoder().encode(character.normalize("NFD")).length;
}

/** Converts text in any script to a file name without extension; "" if nothing usable remains. */
export function createFileStem(text) {
  let stem = "";
  let byteCount = 0;
  for (const character of text.replace(/\s+/g, " ")) {
    if (UNPRINTABLE_PATTERN.test(character)) continue;
    byteCount += countBytes(character);
    if (byteCount > MAX_STEM_BYTES) break;
    stem += character;
  }
  return stem.replace(EDGE_PATTERN, "").replace(RESERVED_PATTERN, "-");
}
