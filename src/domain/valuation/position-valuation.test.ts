import {
  buildAccount,
  buildInstrument,
  buildMarketDetails,
  buildPosition,
  buildValuation,
  serializeMoneyFigure,
} from '../../../test/builders/domain';

function valueOne(positionOverrides, snapshotOverrides = {}, typedPrices = []) {
  const positions = [buildPosition(positionOverrides)];
  return buildValuation({ positions, ...snapshotOverrides }, typedPrices).positions[0];
}

const NO_QUOTE = { bid: null, offer: null };

describe('contract size', () => {
  test('a spread bet ignores the lot size', () => {
    expect(serializeMoneyFigure(valueOne({}).notional)).toBe('10000.00');
  });

  test('a UK share CFD is valued in pounds from a price in pence', () => {
    const { notional } = valueOne(
      {
        instrument: buildInstrument({ lotSize: '0.01' }),
        size: '5000',
        quote: { bid: '119.2', offer: '119.4' },
      },
      { account: buildAccount({ type: 'cfd' }) },
    );
    expect(serializeMoneyFigure(notional)).toBe('5960.00');
  });

  test('a CFD without a lot size has an unknown notional', () => {
    const { notional } = valueOne(
      { instrument: buildInstrument({ lotSize: null }) },
      { account: buildAccount({ type: 'cfd' }) },
    );
    expect(serializeMoneyFigure(notional)).toBe('contractSizeUnavailable');
  });
});

describe('price', () => {
  test('a sell is valued at the offer', () => {
    expect(serializeMoneyFigure(valueOne({ direction: 'sell' }).profitLoss)).toBe('-1.00');
  });

  test('a bid of 0 in a linear market falls back to the opening level', () => {
    expect(valueOne({ quote: { bid: '0', offer: '0' } }).price.source).toBe('opening');
  });

  test('a bid of 0 is a live price for an option', () => {
    const instrument = buildInstrument({ type: 'OPT_INDICES' });
    expect(valueOne({ instrument, quote: { bid: '0', offer: '2' } }).price.source).toBe('live');
  });

  test.each([
    [2, 'typed'],
    [0, 'stored'],
  ])(
    'a price typed at time %i against one stored at time 1 gives the %s price',
    (recordedAt, source) => {
      const lastPrice = { price: '9900', recordedAt: 1 };
      const typedPrices = [{ dealId: 'POSITION1', price: '9800', recordedAt }];
      expect(valueOne({ quote: NO_QUOTE, lastPrice }, {}, typedPrices).price.source).toBe(source);
    },
  );

  test('profit or loss is unknown at a fallback price', () => {
    const { profitLoss } = valueOne({
      quote: NO_QUOTE,
      lastPrice: { price: '9900', recordedAt: 1 },
    });
    expect(serializeMoneyFigure(profitLoss)).toBe('priceUnavailable');
  });
});

describe('exchange rate', () => {
  const createDetails = (baseExchangeRate) => [
    buildMarketDetails({ currencies: [{ code: 'USD', baseExchangeRate, isDefault: true }] }),
  ];

  test('IG’s rate takes precedence over the bundled one', () => {
    const { notional } = valueOne({ currency: 'USD' }, { marketDetails: createDetails('2') });
    expect(serializeMoneyFigure(notional)).toBe('5000.00');
  });

  test('the bundled rate applies without a rate from IG', () => {
    expect(serializeMoneyFigure(valueOne({ currency: 'USD' }).notional)).toBe('8000.00');
  });

  test('amounts are unknown without any rate', () => {
    expect(serializeMoneyFigure(valueOne({ currency: 'JPY' }).notional)).toBe(
      'exchangeRateUnavailable',
    );
  });

  test('an exact tie rounds away from zero although the reciprocal does not terminate', () => {
    const { profitLoss } = valueOne(
      { currency: 'USD', level: '9999.994' },
      { marketDetails: createDetails('1.2') },
    );
    expect(serializeMoneyFigure(profitLoss)).toBe('0.01');
  });
});

describe('guaranteed stop', () => {
  const GUARANTEED_STOP = { stopLevel: '9000', isStopGuaranteed: true };

  test('the result at the stop includes the premium', () => {
    expect(serializeMoneyFigure(valueOne(GUARANTEED_STOP).stop.profitLoss)).toBe('-1001.00');
  });

  test('a percentage premium is a share of the notional at the opening level', () => {
    const marketDetails = [
      buildMarketDetails({ guaranteedStopPremium: { value: '0.3', unit: 'percent' } }),
    ];
    const { stop } = valueOne({ ...GUARANTEED_STOP, level: '9500' }, { marketDetails });
    expect(serializeMoneyFigure(stop.profitLoss)).toBe('-528.50');
  });

  test('a stop in profit leaves the tiered margin in place', () => {
    expect(serializeMoneyFigure(valueOne({ ...GUARANTEED_STOP, level: '8000' }).margin)).toBe(
      '500.00',
    );
  });
});
