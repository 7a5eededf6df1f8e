/**
 * `code` is "too-large", "not-wav", "damaged", "empty", "unsupported-encoding" or
 * "unsupported-rate".
 */
export function createRecordingError(code, message) {
  return Object.assign(new Error(message), { code });
}
