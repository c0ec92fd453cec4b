import { DAY_MS, formatAge, formatDate, formatDuration, HOUR_MS, MINUTE_MS } from './time';

test.each([
  [2 * DAY_MS + 14 * HOUR_MS, '2d 14h'],
  [14 * HOUR_MS + 19 * MINUTE_MS, '14h 19m'],
  [45_000, '45s'],
  [-5000, '0s'],
])('a duration of %d ms is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('a date without a time keeps its day', () => {
  expect(formatDate('2026-10-31', 'weekdayMonthDay')).toBe('Sat, Oct 31');
});

test('a timestamp slightly in the future is "now"', () => {
  expect(formatAge('2026-10-14T12:00:05Z', Date.parse('2026-10-14T12:00:00Z'))).toBe('now');
});
