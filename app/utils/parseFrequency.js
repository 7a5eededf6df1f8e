const FREQUENCY_PATTERN = /^(\d+|\d{1,2}[,.\s]\d{3})\s*(hz)?$/i;

/** Parses whole hertz as typed or pasted, such as "2800" or "2,800 Hz". Returns NaN otherwise. */
export function parseFrequencyHz(text) {
  return FREQUENCY_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, "")) : NaN;
}
