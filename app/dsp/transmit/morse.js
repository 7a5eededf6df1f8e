import { convertMsToSamples } from "../timing";

const WORDS_PER_MINUTE = 18;
const DOT_LENGTH = convertMsToSamples(1200 / WORDS_PER_MINUTE);
const EDGE_MS = 10;

// Durations in dots.
const ELEMENT_DURATIONS = { ".": 1, "-": 3 };
const ELEMENT_GAP = 1;
const CHARACTER_GAP = 3;
const WORD_GAP = 7;

// prettier-ignore
const MORSE_CODES = {
  A: ".-", B: "-...", C: "-.-.", D: "-..", E: ".", F: "..-.", G: "--.", H: "....", I: "..",
  J: ".---", K: "-.-", L: ".-..", M: "--", N: "-.", O: "---", P: ".--.", Q: "--.-", R: ".-.",
  S: "...", T: "-", U: "..-", V: "...-", W: ".--", X: "-..-", Y: "-.--", Z: "--..",
  0: "-----", 1: ".----", 2: "..---", 3: "...--", 4: "....-",
  5: ".....", 6: "-....", 7: "--...", 8: "---..", 9: "----.", "/": "-..-.",
};

function getMorseCode(character) {
  const code = MORSE_CODES[character];
  if (!code) throw new RangeError(`morseCallsign must hold only A-Z, 0-9 and /, got ${character}`);
  return code;
}

/**
 * Plans the callsign as tones for mixTones, from sample `startOffset` to `endOffset`. A word gap
 * on each side separates it from the picture and lets a decoder finish the last character.
 */
export function planMorseId(callsign, { startOffset, frequencyHz }) {
  const tones = [];
  let offset = startOffset + WORD_GAP * DOT_LENGTH;
  for (const character of callsign) {
    for (const element of getMorseCode(character)) {
      const keyedLength = ELEMENT_DURATIONS[element] * DOT_LENGTH;
      // One extra edge makes the element keyedLength long between its half-amplitude points.
      const length = keyedLength + convertMsToSamples(EDGE_MS);
      tones.push({ offset, length, frequencyHz, fadeMs: EDGE_MS });
      offset += keyedLength + ELEMENT_GAP * DOT_LENGTH;
    }
    offset += (CHARACTER_GAP - ELEMENT_GAP) * DOT_LENGTH;
  }
  return { tones, endOffset: offset + (WORD_GAP - CHARACTER_GAP) * DOT_LENGTH };
}
