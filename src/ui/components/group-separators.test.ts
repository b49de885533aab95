import { removeMisplacedSeparators } from './group-separators';

test.each([
  ['4,000', '4,00', '400'],
  ['4,000', '4,0', '40'],
  ['4,000', '4,0000', '40000'],
  ['4,000', ',000', '000'],
  ['4,250.5', '4,25.5', '425.5'],
  ['1,250,000', '1,250,00', '125000'],
  ['−1,250', '−1,25', '−125'],
])('editing "%s" to "%s" gives "%s"', (previousText, editedText, expected) => {
  expect(removeMisplacedSeparators(previousText, editedText)).toBe(expected);
});

test.each([
  ['is still grouped correctly', '4,000', '14,000'],
  ['replaces the whole number', '4,000', '12,50'],
  ['adds a comma', '1,000', '1,000,'],
  ['starts from a decimal comma', '12,50', '12,5'],
  ['is on the way to a grouped number', '4,0', '4,00'],
])('an edit that %s is unchanged', (_, previousText, editedText) => {
  expect(removeMisplacedSeparators(previousText, editedText)).toBe(editedText);
});
