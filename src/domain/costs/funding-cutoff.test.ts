import { getFundingCutoff } from './funding-cutoff';

test.each([
  ['2027-01-09T01:12:00Z', '2027-01-08T22:00:00Z'],
  ['2027-01-08T23:00:00Z', '2027-01-08T22:00:00Z'],
  ['2027-07-09T05:00:00Z', '2027-07-08T21:00:00Z'],
  ['2027-03-28T02:00:00Z', '2027-03-27T22:00:00Z'],
  ['2027-03-29T02:00:00Z', '2027-03-28T21:00:00Z'],
  ['2027-11-01T02:00:00Z', '2027-10-31T22:00:00Z'],
])('attributes a row posted at %s to the cut-off at %s', (postedAt, expected) => {
  expect(getFundingCutoff(Date.parse(postedAt))).toBe(Date.parse(expected));
});
