import { buildMarketDetailsRow } from '../../../test/builders/ig-responses';
import { parseMarketDetails } from './market-details';

const parseRows = (...marketDetails) => parseMarketDetails({ marketDetails });
const parseDetails = (overrides) => parseRows(buildMarketDetailsRow(overrides))[0].details;
const buildBand = (max, margin, currency = 'USD') => ({ max, margin, currency });

test('maps a market, with a trimmed name and the scalingFactor of its snapshot', () => {
  expect(parseRows(buildMarketDetailsRow())).toEqual([
    {
      details: {
        instrument: {
          epic: 'CS.D.EURUSD.MINI.IP',
          name: 'EUR/USD Mini',
          type: 'CURRENCIES',
          expiry: '-',
          lotSize: '1',
          scalingFactor: '10000',
        },
        marketId: 'EURUSD',
        country: null,
        sizeUnit: 'contracts',
        minDealSize: '0.1',
        currencies: [{ code: 'USD', baseExchangeRate: '1.25', isDefault: false }],
        marginBands: [
          { maxSize: '115', marginPercent: '3.33', currency: 'USD' },
          { maxSize: null, marginPercent: '15', currency: 'USD' },
        ],
        guaranteedStopPremium: { value: '1.2', unit: 'points' },
      },
      quote: { bid: '1.11663', offer: '1.11669' },
    },
  ]);
});

test('omits malformed entries and keeps the others', () => {
  const rowWithoutFactor = buildMarketDetailsRow({}, { scalingFactor: null });

  expect(parseRows(null, rowWithoutFactor, buildMarketDetailsRow())).toHaveLength(1);
});

test('sorts bands by size within each currency, and keeps the order of currencies', () => {
  const marginDepositBands = [
    buildBand(null, 4),
    buildBand(5, 1, 'GBP'),
    buildBand(100, 3),
    buildBand(20, 2),
  ];
  const { marginBands } = parseDetails({ marginDepositBands });

  expect(marginBands.map(({ marginPercent }) => marginPercent)).toEqual(['2', '3', '4', '1']);
});

test.each([
  buildBand(100, null),
  buildBand(100, 0),
  buildBand('n/a', 5),
  buildBand(100, 5, null),
  buildBand(null, 5),
  null,
])('has no bands when one of them is %j', (invalidBand) => {
  const marginDepositBands = [buildBand(10, 5), invalidBand, buildBand(null, 15)];

  expect(parseDetails({ marginDepositBands }).marginBands).toEqual([]);
});

test.each([
  ['PERCENTAGE', { value: '0.3', unit: 'percent' }],
  [null, null],
])('reads a premium with unit %j as %j', (unit, expectedPremium) => {
  const details = parseDetails({ limitedRiskPremium: { value: 0.3, unit } });

  expect(details.guaranteedStopPremium).toEqual(expectedPremium);
});

test('reads a baseExchangeRate of 0 as unknown', () => {
  const { currencies } = parseDetails({ currencies: [{ code: 'USD', baseExchangeRate: 0 }] });

  expect(currencies[0].baseExchangeRate).toBeNull();
});
