import type { Instrument, MarketDetails } from '../market';
import { isSupportedCurrency, type CurrencyCode } from '../money';
import type { AssetClass } from './scenario';

export interface ClassifiedMarket {
  instrument: Instrument;
  details: MarketDetails | null;
}

export interface CurrencyPair {
  base: CurrencyCode;
  quote: CurrencyCode;
}

const CLASS_BY_TYPE = new Map<string, AssetClass>([
  ['INDICES', 'index'],
  ['SECTORS', 'index'],
  ['SHARES', 'share'],
  ['COMMODITIES', 'commodity'],
  ['RATES', 'bond'],
  ['CURRENCIES', 'crypto'],
]);

const PRECIOUS_METAL_IDS = new Set(['GC', 'SI']);
const PRECIOUS_METAL_NAME = /^((mini|spot|weekend) )*(gold|silver)\b/i;
const VOLATILITY_NAME = /volatility|\b(vix|vstoxx)\b/i;

/** The offshore yuan has no ISO 4217 code. Codes that start with X are metals or units. */
function isPairCurrency(code: string): boolean {
  return code === 'CNH' || (isSupportedCurrency(code) && !code.startsWith('X'));
}

/** Recognises "EURUSD" as a market id, "EUR/USD" in a name, and ".EURUSD." in an epic. */
export function findCurrencyPair({ instrument, details }: ClassifiedMarket): CurrencyPair | null {
  if (instrument.type !== 'CURRENCIES') return null;
  const matches = [
    details?.marketId?.match(/^([A-Z]{3})([A-Z]{3})$/),
    instrument.name.match(/\b([A-Z]{3}) ?\/ ?([A-Z]{3})\b/),
    instrument.epic.match(/\.([A-Z]{3})([A-Z]{3})\./),
  ];
  for (const match of matches) {
    const [, base, quote] = match ?? [];
    if (base && quote && isPairCurrency(base) && isPairCurrency(quote)) return { base, quote };
  }
  return null;
}

/** Returns null for a currency pair, which a scenario moves through one of its currencies. */
export function findAssetClass(market: ClassifiedMarket): AssetClass | null {
  const { type, name, epic } = market.instrument;
  const marketId = market.details?.marketId ?? '';
  const assetClass = CLASS_BY_TYPE.get(type) ?? null;
  if (assetClass === 'share') return assetClass;
  if (VOLATILITY_NAME.test(`${name} ${marketId} ${epic}`)) return 'volatilityIndex';
  // IG lists spot metals under CURRENCIES. The name identifies them without market details.
  if (PRECIOUS_METAL_IDS.has(marketId)) return 'preciousMetal';
  if (assetClass !== 'index' && PRECIOUS_METAL_NAME.test(name)) return 'preciousMetal';
  return findCurrencyPair(market) ? null : assetClass;
}
