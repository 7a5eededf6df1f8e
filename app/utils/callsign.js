export const MAX_CALLSIGN_LENGTH = 16;

const SEGMENTS_PATTERN = /^[A-Z0-9]+(\/[A-Z0-9]+)*$/;

/** Converts typed input to canonical form: upper case, no whitespace, slashed zero as 0. */
export function normalizeCallsign(input) {
  return input.normalize("NFKC").replace(/\s/g, "").replace(/[Øø∅]/g, "0").toUpperCase();
}

/** True for canonical letters and digits, with at least one of each, in segments joined by "/". */
export function isValidCallsign(callsign) {
  return (
    callsign.length >= 3 &&
    callsign.length <= MAX_CALLSIGN_LENGTH &&
    SEGMENTS_PATTERN.test(callsign) &&
    /[A-Z]/.test(callsign) &&
    /\d/.test(callsign)
  );
}
