const INTERRUPTION_HINTS = {
  route: "Headphones or cable changed.",
  background: "Glowfall left the screen.",
  system: "A call or another app took the audio.",
};

/**
 * The content of a status line. `tone` is "normal", "onAir" or "warning". Screen readers get
 * `announcement`, which must not change with a timer or a percentage.
 */
export function createStatus(text, { tone = "normal", hint, announcement } = {}) {
  return { text, tone, hint, announcement: announcement ?? (hint ? `${text}. ${hint}` : text) };
}

export function describeInterruption(cause) {
  return createStatus("Interrupted", { tone: "warning", hint: INTERRUPTION_HINTS[cause] });
}
