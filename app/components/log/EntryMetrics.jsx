import { formatDuration, formatRange, formatSize } from "../../utils/format";
import { formatLocalTimestamp, formatUtcTimestamp } from "../../utils/logFormat";
import MetricStrip from "./MetricStrip";

function describeSignal(entry) {
  if (entry.durationS === null) return { range: "Unknown", duration: "Unknown", header: "Unknown" };
  return {
    range: formatRange(entry),
    duration: formatDuration(entry.durationS),
    header: entry.headerDetected ? "Detected" : "None",
  };
}

export default function EntryMetrics({ entry }) {
  const signal = describeSignal(entry);
  const utc = formatUtcTimestamp(entry.createdAt);
  const local = formatLocalTimestamp(entry.createdAt);
  return (
    <>
      <MetricStrip
        metrics={[
          { label: "Range, Hz", value: signal.range },
          { label: "Duration", value: signal.duration },
          { label: "Size", value: formatSize(entry.widthPx, entry.heightPx) },
        ]}
      />
      <MetricStrip
        metrics={[
          { label: "UTC", value: utc.time, detail: utc.date },
          { label: "Local", value: local.time, detail: local.date },
          { label: "Header tone", value: signal.header },
        ]}
      />
    </>
  );
}
