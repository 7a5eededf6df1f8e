const INTEGER_FORMAT = new Intl.NumberFormat("en-GB", { maximumFractionDigits: 0 });

/** Durations from this value up are shown in minutes. */
const MINUTES_THRESHOLD_S = 100;

export function formatInteger(value) {
  return INTEGER_FORMAT.format(value);
}

export function formatHz(frequencyHz) {
  return `${formatInteger(frequencyHz)} Hz`;
}

export function formatRange({ fMinHz, fMaxHz }) {
  return `${formatInteger(fMinHz)}–${formatInteger(fMaxHz)}`;
}

export function formatRangeKhz({ fMinHz, fMaxHz }) {
  return `${(fMinHz / 1000).toFixed(1)}–${(fMaxHz / 1000).toFixed(1)} kHz`;
}

export function formatSize(width, height) {
  return `${width}×${height}`;
}

export function formatGain(gainDb) {
  if (gainDb === 0) return "0 dB";
  return `${gainDb > 0 ? "+" : "−"}${Math.abs(gainDb)} dB`;
}

export function formatPercent(fraction) {
  return `${Math.round(fraction * 100)}%`;
}

function splitMinutes(durationS) {
  const wholeS = Math.round(durationS);
  return [Math.floor(wholeS / 60), wholeS % 60];
}

function formatClock(durationS) {
  const [minutes, seconds] = splitMinutes(durationS);
  return `${minutes}:${String(seconds).padStart(2, "0")}`;
}

export function formatDuration(durationS) {
  if (durationS < MINUTES_THRESHOLD_S) return `${durationS.toFixed(1)} s`;
  const [minutes, seconds] = splitMinutes(durationS);
  return `${minutes} min ${seconds} s`;
}

export function formatElapsed(elapsedS, totalS) {
  if (totalS < MINUTES_THRESHOLD_S) return `${elapsedS.toFixed(1)} / ${formatDuration(totalS)}`;
  return `${formatClock(elapsedS)} / ${formatClock(totalS)}`;
}
