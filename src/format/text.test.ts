import { formatCount, formatNameList } from './text';

describe('formatCount', () => {
  test.each([
    [0, '0 positions'],
    [1, '1 position'],
    [1200, '1,200 positions'],
  ])('writes %i as %s', (count, expected) => {
    expect(formatCount(count, 'position')).toBe(expected);
  });

  test('uses an irregular plural', () => {
    expect(formatCount(2, 'rate is', 'rates are')).toBe('2 rates are');
  });
});

describe('formatNameList', () => {
  test.each([
    [[], ''],
    [['A'], 'A'],
    [['A', 'B'], 'A and B'],
    [['A', 'B', 'C'], 'A, B and C'],
    [['A', 'B', 'C', 'D', 'E'], 'A, B and 3 more'],
    [['A', 'A', 'B'], 'A and B'],
  ])('writes %j as "%s"', (names, expected) => {
    expect(formatNameList(names)).toBe(expected);
  });
});
