import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";

export function getEntryTitle(entry) {
  return entry.name || "Untitled";
}

export function formatLocalTime(createdAt) {
  return format(createdAt, "HH:mm");
}

export function formatShortTimestamp(createdAt) {
  return format(createdAt, "d MMM · HH:mm");
}

export function formatLocalTimestamp(createdAt) {
  return { date: format(createdAt, "yyyy-MM-dd"), time: format(createdAt, "HH:mm:ss") };
}

export function formatUtcTimestamp(createdAt) {
  const isoString = new Date(createdAt).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 19) };
}

export function formatDayHeading(day, now = Date.now()) {
  const ageInDays = differenceInCalendarDays(now, day);
  if (ageInDays === 0) return "Today";
  if (ageInDays === 1) return "Yesterday";
  return format(day, "EEE d MMM yyyy");
}

/** Groups entries, which must be sorted newest first, into one section per local day. */
export function groupEntriesByDay(entries) {
  const sections = [];
  let dayStartMs = Infinity;
  for (const entry of entries) {
    const createdAtMs = Date.parse(entry.createdAt);
    if (createdAtMs < dayStartMs) {
      dayStartMs = startOfDay(createdAtMs).getTime();
      sections.push({ key: String(dayStartMs), dayStartMs, data: [] });
    }
    sections[sections.length - 1].data.push(entry);
  }
  return sections;
}
