import type { Instrument, MarginBand, QuotedMarket } from '../domain/market';
import type { CurrencyCode } from '../domain/money';

type Tier = [maxSize: string | null, marginPercent: string];

const INDEX_TIERS: Tier[] = [
  ['1000', '5'],
  ['2000', '10'],
  [null, '15'],
];
const SHARE_TIERS: Tier[] = [
  ['3800', '20'],
  ['15200', '40'],
  [null, '75'],
];
const OIL_TIERS: Tier[] = [
  ['2100', '10'],
  [null, '15'],
];

interface MarketDefinition extends Pick<Instrument, 'epic' | 'name' | 'type'> {
  marketId: string;
  country: string | null;
  bid: string;
  offer: string;
  tiers: Tier[];
  expiry?: string;
  minDealSize?: string;
  currency?: CurrencyCode;
}

function createMarket(definition: MarketDefinition): QuotedMarket {
  const { epic, name, type, marketId, country, bid, offer, tiers } = definition;
  const { expiry = 'DFB', minDealSize = '0.01', currency = 'GBP' } = definition;
  return {
    quote: { bid, offer },
    details: {
      instrument: { epic, name, type, expiry, lotSize: '1', scalingFactor: '1' },
      marketId,
      country,
      sizeUnit: 'amount',
      minDealSize,
      // Without a rate from IG, a foreign currency is converted at the bundled rate.
      currencies: [{ code: currency, baseExchangeRate: null, isDefault: true }],
      marginBands: tiers.map(([maxSize, marginPercent]): MarginBand => ({
        maxSize,
        marginPercent,
        currency,
      })),
      guaranteedStopPremium: null,
    },
  };
}

const INDEX = { type: 'INDICES', tiers: INDEX_TIERS };
const SHARE = { type: 'SHARES', tiers: SHARE_TIERS };

export const EXAMPLE_MARKETS = {
  ftse: createMarket({
    ...INDEX,
    epic: 'IX.D.FTSE.DAILY.IP',
    name: 'FTSE 100',
    marketId: 'FT100',
    country: 'GB',
    bid: '10000',
    offer: '10001',
  }),
  ftseMarch: createMarket({
    ...INDEX,
    epic: 'IX.D.FTSE.MONTH1.IP',
    name: 'FTSE 100',
    marketId: 'FT100',
    country: 'GB',
    bid: '10040',
    offer: '10044',
    expiry: 'MAR-27',
  }),
  us500: createMarket({
    ...INDEX,
    epic: 'IX.D.SPTRD.DAILY.IP',
    name: 'US 500',
    marketId: 'US500',
    country: 'US',
    bid: '7566.6',
    offer: '7567',
  }),
  germany40: createMarket({
    ...INDEX,
    epic: 'IX.D.DAX.DAILY.IP',
    name: 'Germany 40',
    marketId: 'DE30',
    country: 'DE',
    bid: '25709.3',
    offer: '25712.1',
  }),
  wallStreet: createMarket({
    ...INDEX,
    epic: 'IX.D.DOW.DAILY.IP',
    name: 'Wall Street',
    marketId: 'WALL',
    country: 'US',
    bid: '51711',
    offer: '51714',
    currency: 'USD',
  }),
  gold: createMarket({
    type: 'CURRENCIES',
    tiers: INDEX_TIERS,
    epic: 'CS.D.USCGC.TODAY.IP',
    name: 'Spot Gold',
    marketId: 'GC',
    country: null,
    bid: '3873.5',
    offer: '3873.8',
  }),
  brent: createMarket({
    type: 'COMMODITIES',
    tiers: OIL_TIERS,
    epic: 'CC.D.LCO.USS.IP',
    name: 'Oil - Brent Crude',
    marketId: 'LCO',
    country: null,
    bid: '8283',
    offer: '8286',
  }),
  apple: createMarket({
    ...SHARE,
    epic: 'UA.D.AAPL.DAILY.IP',
    name: 'Apple Inc',
    marketId: 'AAPL-US',
    country: 'US',
    bid: '34630',
    offer: '34658',
  }),
  gsk: createMarket({
    ...SHARE,
    epic: 'KA.D.GSK.DAILY.IP',
    name: 'GSK PLC',
    marketId: 'GSK-UK',
    country: 'GB',
    bid: '1500',
    offer: '1503',
    minDealSize: '0.5',
  }),
};
