import { formatDayHeading, formatUtcTimestamp, groupEntriesByDay } from "./logFormat";

const NOW = new Date(2027, 0, 8, 12);

function createEntry(day, hour, minute) {
  return { createdAt: new Date(2027, 0, day, hour, minute).toISOString() };
}

test("sections split at local midnight", () => {
  const entries = [createEntry(8, 9, 0), createEntry(8, 0, 0), createEntry(7, 23, 59)];
  expect(groupEntriesByDay(entries).map(({ data }) => data.length)).toEqual([2, 1]);
});

test.each([
  [8, "Today"],
  [7, "Yesterday"],
  [6, "Wed 6 Jan 2027"],
])("on 8 January, the heading of day %i is %s", (day, expected) => {
  expect(formatDayHeading(new Date(2027, 0, day), NOW)).toBe(expected);
});

test("the UTC timestamp has the UTC date", () => {
  expect(formatUtcTimestamp("2027-01-08T21:30:05-05:00")).toEqual({
    date: "2027-01-09",
    time: "02:30:05",
  });
});
