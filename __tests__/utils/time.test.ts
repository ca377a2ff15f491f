import { formatDay, formatDuration, formatZonedDateTime } from '../../src/utils/time';

it.each([
  [187_200_000, '2d 4h'],
  [86_400_000, '1d'],
  [86_399_999, '23h'],
  [3_599_999, '59m'],
  [59_999, '59s'],
  [-1_000, '0s'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  ['2027-01-10T05:00Z', 'Today'],
  ['2027-01-10T04:59Z', 'Yesterday'],
  ['2027-01-08T17:00Z', 'Jan 8, 2027'],
])('names %s as %s on January 10 in Toronto', (isoTime, expectedText) => {
  expect(formatDay(isoTime, Date.parse('2027-01-10T17:00Z'))).toBe(expectedText);
});

it("names the phone's time zone", () => {
  expect(formatZonedDateTime('2027-01-11T00:42Z')).toMatch(/^Jan 10, 2027, 7:42\sPM EST$/);
});
