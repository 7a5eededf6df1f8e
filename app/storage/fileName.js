/** File systems allow 255 bytes; the rest is for the extension and a recipient's " (1)" suffix. */
const MAX_STEM_BYTES = 240;

// Path separators, characters that FAT and Windows reject, and control characters.
const RESERVED_PATTERN = /[/\\:*?"<>|\u0000-\u001f\u007f-\u009f]/g;
// Direction overrides can disguise the extension; an unpaired surrogate has no UTF-8 encoding.
const UNPRINTABLE_PATTERN = /^[\u202a-\u202e\u2066-\u2069\ud800-\udfff]$/;

/** Counts the decomposed form, in which iOS passes names to the file system. */
function countBytes(character) {
  return new TextEncoder().encode(character.normalize("NFD")).length;
}

function truncateToBytes(characters, maxBytes) {
  let byteCount = 0;
  return characters.filter((character) => (byteCount += countBytes(character)) <= maxBytes);
}

/** Converts text in any script to a file name without extension; "" if nothing usable remains. */
export function createFileStem(text) {
  const characters = Array.from(text.replace(RESERVED_PATTERN, "-")).filter(
    (character) => !UNPRINTABLE_PATTERN.test(character),
  );
  // A leading dot would hide the file.
  return truncateToBytes(characters, MAX_STEM_BYTES)
    .join("")
    .replace(/^[\s.-]+|[\s.-]+$/g, "");
}
