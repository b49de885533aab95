import { buildInstrument, buildMarketDetails, buildPosition } from '../../test/builders/domain';
import { formatDeal, formatExpiry, formatSizeParts } from './deals';

const share = buildInstrument({ type: 'SHARES' });

describe('formatDeal', () => {
  test.each([
    ['Buy £4 a point', 'spreadBet', { size: '4' }],
    ['Sell £0.60 a point', 'spreadBet', { size: '0.6', direction: 'sell' }],
    ['Buy $0.125 a point', 'spreadBet', { size: '0.125', currency: 'USD' }],
    ['Buy £1 a point', 'spreadBet', { instrument: share }],
    ['Buy 1 contract', 'cfd', { size: '1' }],
    ['Buy 0.5 contracts', 'cfd', { size: '0.5' }],
    ['Buy 5,000 shares', 'cfd', { size: '5000', instrument: share }],
  ])('writes "%s" in a %s account without market details', (expected, accountType, overrides) => {
    expect(formatDeal(buildPosition(overrides), accountType, null)).toBe(expected);
  });

  test('prefers the unit in the market details to that of the instrument type', () => {
    const position = buildPosition({ size: '2', instrument: share });
    const details = buildMarketDetails({ sizeUnit: 'contracts' });
    expect(formatDeal(position, 'cfd', details)).toBe('Buy 2 contracts');
  });
});

describe('formatSizeParts', () => {
  test('separates the figure from its unit', () => {
    const parts = formatSizeParts(buildPosition({ size: '1.03' }), 'spreadBet', null);
    expect(parts).toEqual({ figure: '£1.03', unit: 'a point' });
  });
});

describe('formatExpiry', () => {
  test.each([
    ['DFB', 'Daily'],
    ['-', 'No expiry'],
    ['MAR-27', 'Mar 2027'],
    ['05-OCT-27', '5 Oct 2027'],
    ['Q3 2027', 'Q3 2027'],
  ])('writes %s as %s', (expiry, expected) => {
    expect(formatExpiry(expiry)).toBe(expected);
  });
});
