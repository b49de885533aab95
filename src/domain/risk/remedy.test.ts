import { buildMarketDetails, buildPosition, serializeMoney } from '../../../test/builders/domain';
import { buildRisk } from '../../../test/builders/risk';

const getClosingSize = (account) => buildRisk(account).remedy.closing?.size.toString() ?? null;

describe('margin-call remedy', () => {
  test('is absent above the margin-call level', () => {
    expect(buildRisk().remedy).toBeNull();
  });

  test('gives the deposit that restores the margin-call level', () => {
    expect(serializeMoney(buildRisk({ equity: 100 }).remedy.deposit)).toBe('400.00');
  });

  test('rounds the deposit up', () => {
    const thresholds = { marginCallPercent: '110', closeOutPercent: '50' };
    const { remedy } = buildRisk({ equity: 500, marginUsed: 500.01 }, thresholds);
    expect(serializeMoney(remedy.deposit)).toBe('50.02');
  });

  test('needs one minor unit exactly at the level', () => {
    expect(serializeMoney(buildRisk({ equity: 500 }).remedy.deposit)).toBe('0.01');
  });

  test.each([
    [400, '0.2'],
    [399, '0.21'],
    [500, '0.01'],
  ])('with equity %d rounds the size to close up to %s', (equity, expectedSize) => {
    expect(getClosingSize({ equity })).toBe(expectedSize);
  });

  test('releases the highest tier first', () => {
    const marginBands = [
      { maxSize: '0.5', marginPercent: '5', currency: 'GBP' },
      { maxSize: null, marginPercent: '20', currency: 'GBP' },
    ];
    const marketDetails = [buildMarketDetails({ marginBands })];
    expect(getClosingSize({ marketDetails, equity: 1050, marginUsed: 1250 })).toBe('0.1');
  });

  test('names the position with the largest margin', () => {
    const positions = [buildPosition(), buildPosition({ dealId: 'LARGE', size: '3' })];
    const { remedy } = buildRisk({ positions, equity: 1000, marginUsed: 2000 });
    expect(remedy.closing.dealId).toBe('LARGE');
  });

  const positions = [buildPosition(), buildPosition({ dealId: 'SELL', direction: 'sell' })];
  test.each([
    ['no single position is enough', { positions, equity: 300, marginUsed: 1000 }],
    ['IG offsets a hedge', { positions, equity: 400, marginUsed: 500 }],
    ['equity is negative', { equity: -1 }],
    ['margins are unknown', { equity: 400, marketDetails: [] }],
  ])('has no size to close when %s', (_, account) => {
    expect(getClosingSize(account)).toBeNull();
  });
});
