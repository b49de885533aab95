import { parseSearchTerm } from './search-term';

test('normalises case and spacing', () => {
  expect(parseSearchTerm(' Spot\u00A0 GOLD\n')).toEqual({ kind: 'valid', text: 'spot gold' });
});

test.each([
  ['empty', '  '],
  ['tooShort', 'b '],
  ['valid', 'bp'],
  ['valid', 'x'.repeat(80)],
  ['tooLong', 'x'.repeat(81)],
])('is %s for %j', (kind, text) => {
  expect(parseSearchTerm(text).kind).toBe(kind);
});
