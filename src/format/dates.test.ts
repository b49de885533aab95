import { formatDate, formatMonth, formatSyncTime } from './dates';

// A date and time without an offset is local, so these tests pass in every time zone.
const NOW = Date.parse('2027-01-11T14:30');

describe('formatDate', () => {
  test.each([
    ['2027-01-08T23:59', '8 Jan'],
    ['2026-12-31T23:59', '31 Dec 2026'],
  ])('writes %s as %s', (localTime, expected) => {
    expect(formatDate(Date.parse(localTime), NOW)).toBe(expected);
  });
});

describe('formatMonth', () => {
  test('writes the month in full with its year', () => {
    expect(formatMonth(NOW)).toBe('January 2027');
  });
});

describe('formatSyncTime', () => {
  test.each([
    ['2027-01-11T00:05', '00:05'],
    ['2027-01-10T23:59', 'Sun 23:59'],
    ['2027-01-05T14:30', 'Tue 14:30'],
    ['2027-01-04T23:00', '4 Jan 23:00'],
    ['2026-01-11T14:30', '11 Jan 2026 14:30'],
    ['2027-01-12T09:00', '12 Jan 09:00'],
  ])('writes %s as %s', (localTime, expected) => {
    expect(formatSyncTime(Date.parse(localTime), NOW)).toBe(expected);
  });
});
