import { formatDesignDate } from "./formatDesignDate";

const NOW = new Date(2027, 2, 1, 0, 30);

test.each([
  ["Today", new Date(2027, 2, 1, 0, 1)],
  ["Yesterday", new Date(2027, 1, 28, 23, 59)],
  ["Feb 27", new Date(2027, 1, 27, 23, 59)],
  ["Dec 31, 2026", new Date(2026, 11, 31, 12)],
])("a date is written as %s by the local calendar", (expected, date) => {
  expect(formatDesignDate(date.toISOString(), NOW)).toBe(expected);
});
