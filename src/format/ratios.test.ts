import { Decimal } from '../domain/decimal';
import {
  formatCoverPercent,
  formatDistance,
  formatDistanceMove,
  formatFundingRate,
  formatLeverage,
  formatMarginLevel,
  formatPercent,
  formatSignedPercent,
} from './ratios';

describe.each([
  {
    format: formatDistance,
    cases: [
      [12.59, '12.5%'],
      [-12.59, '12.5%'],
      [3.9999999999, '4.0%'],
      [3.99999, '3.9%'],
      [99.99, '99.9%'],
      [100, '100.0%'],
      [100.01, '100%+'],
    ],
  },
  {
    format: formatDistanceMove,
    cases: [
      [-28.69, '28.6% fall'],
      [250, '250.0% rise'],
      [0, '0.0%'],
    ],
  },
  {
    format: formatMarginLevel,
    cases: [
      [316.9, '316%'],
      [99.99, '99%'],
      [0.29 * 100, '29%'],
      [new Decimal('99.99999999999'), '99%'],
      [-0.4, '−1%'],
      [-1e-13, '0%'],
      [12345, '12,345%'],
    ],
  },
  {
    format: formatCoverPercent,
    cases: [
      [10, '10%'],
      [99.99, '99.9%'],
      [24.9999, '25%'],
      [0.257, '0.26%'],
    ],
  },
  {
    format: formatLeverage,
    cases: [
      [2, '2.00×'],
      [20 / 3, '6.67×'],
    ],
  },
  { format: formatPercent, cases: [[10 / 3, '3.33%']] },
  {
    format: formatSignedPercent,
    cases: [
      [-25, '−25%'],
      [2.5, '+2.5%'],
      [-0.001, '0%'],
    ],
  },
  {
    format: formatFundingRate,
    cases: [
      ['6.9', '6.9% a year'],
      ['-1.25', '1.25% a year credit'],
    ],
  },
])('$format.name', ({ format, cases }) => {
  test.each(cases)('writes %p as %s', (value, expected) => {
    expect(format(value)).toBe(expected);
  });
});
