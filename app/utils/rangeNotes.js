const HF_BANDWIDTH_LIMIT_HZ = 2700;
const SSB_PASSBAND = { fMinHz: 200, fMaxHz: 3000 };

/** Returns the user-facing cautions that apply to the range. */
export function listRangeNotes({ fMinHz, fMaxHz }) {
  const notes = [];
  if (fMaxHz - fMinHz > HF_BANDWIDTH_LIMIT_HZ) {
    notes.push("Wider than 2,700 Hz, the usual HF limit");
  }
  if (fMinHz < SSB_PASSBAND.fMinHz || fMaxHz > SSB_PASSBAND.fMaxHz) {
    notes.push("Most SSB filters cut outside 200–3,000 Hz");
  }
  return notes;
}
