const TEMPLATES = [
  { id: "cq", label: "CQ", unsignedText: "CQ CQ", signedText: "CQ DE" },
  { id: "report", label: "Report", unsignedText: "UR 599", signedText: "UR 599\nDE" },
  { id: "73", label: "73", unsignedText: "TNX 73", signedText: "73 DE" },
];

/** The messages of a basic contact, signed with `callsign` unless it is empty. */
export function createTextTemplates(callsign) {
  return TEMPLATES.map(({ id, label, unsignedText, signedText }) => ({
    id,
    label,
    text: callsign ? `${signedText}\n${callsign}` : unsignedText,
  }));
}
