import { buildMarketSummary } from '../../../test/builders/ig-responses';
import { parseMarketSearch } from './market-summary';

test('maps a search result that has no lotSize and no price', () => {
  const row = buildMarketSummary({ lotSize: undefined, bid: null, offer: null });

  expect(parseMarketSearch({ markets: [row] })).toEqual([
    {
      epic: 'IX.D.FTSE.DAILY.IP',
      name: 'FTSE 100',
      type: 'INDICES',
      expiry: 'DFB',
      quote: { bid: null, offer: null },
    },
  ]);
});

test('omits a search result without an epic', () => {
  expect(parseMarketSearch({ markets: [buildMarketSummary({ epic: null })] })).toEqual([]);
});
