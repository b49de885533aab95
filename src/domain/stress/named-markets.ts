import { findAssetClass, type ClassifiedMarket } from './asset-class';
import type { AssetClass } from './scenario';

/** A market that a historical scenario names, and how to recognise it at IG. */
export interface NamedMarket {
  label: string;
  assetClass: AssetClass;
  marketIds: string[];
  namePattern: RegExp;
}

function defineMarket(
  label: string,
  assetClass: AssetClass,
  marketIds: string[],
  namePattern: RegExp,
): NamedMarket {
  return { label, assetClass, marketIds, namePattern };
}

export const NAMED_MARKETS = {
  ftse100: defineMarket('FTSE 100', 'index', ['FT100'], /\b(FTSE|UK) 100\b/i),
  sp500: defineMarket('US 500', 'index', ['US500'], /\b(US|S&P) 500\b/i),
  dow: defineMarket('Wall Street', 'index', ['WALL'], /\b(Wall Street|Dow Jones)\b/i),
  nasdaq: defineMarket('US Tech 100', 'index', ['USTECH'], /\b(US Tech|Nasdaq)\b/i),
  dax: defineMarket('Germany 40', 'index', ['DE30', 'DE40'], /\b(Germany [34]0|DAX)\b/i),
  cac: defineMarket('France 40', 'index', ['FR40'], /\b(France|CAC) 40\b/i),
  mib: defineMarket('Italy 40', 'index', ['IT40'], /\b(Italy 40|MIB)\b/i),
  smi: defineMarket('Switzerland Blue Chip', 'index', [], /\b(Switzerland Blue Chip|SMI)\b/i),
  vix: defineMarket('Volatility Index', 'volatilityIndex', ['VIX'], /^(US )?Volatility|\bVIX\b/i),
  gold: defineMarket('Gold', 'preciousMetal', ['GC'], /\bGold\b/i),
  oil: defineMarket('Oil', 'commodity', ['LCO', 'CL'], /\b(Brent|US) Crude\b/i),
  bitcoin: defineMarket('Bitcoin', 'crypto', [], /^Bitcoin\b(?! ?(Cash|Gold|SV|\/))/i),
  lloyds: defineMarket('Lloyds', 'share', ['LLOY-UK'], /^Lloyds Banking\b/i),
  taylorWimpey: defineMarket('Taylor Wimpey', 'share', ['TW-UK'], /^Taylor Wimpey\b/i),
};

/** The asset class must agree, so that a fund called "FTSE 100" is not taken for the index. */
export function isNamedMarket(market: ClassifiedMarket, named: NamedMarket): boolean {
  const hasMarketId = named.marketIds.includes(market.details?.marketId ?? '');
  const isMatch = hasMarketId || named.namePattern.test(market.instrument.name);
  return isMatch && findAssetClass(market) === named.assetClass;
}

/** Returns the ISO 3166 code of the country, else that of a market id such as "GSK-UK". */
export function findCountry({ details }: ClassifiedMarket): string | null {
  const country = details?.country ?? details?.marketId?.match(/-([A-Z]{2})$/)?.[1] ?? null;
  return country === 'UK' ? 'GB' : country;
}
