import type { DecimalString } from './decimal';
import type { CurrencyCode } from './money';

/** One contract at IG. Daily and dated contracts on one underlying are separate instruments. */
export interface Instrument {
  epic: string;
  name: string;
  /** IG's `instrumentType`, such as "INDICES". Values that the app does not know are kept. */
  type: string;
  /** "DFB" or "-" for an undated contract, otherwise a date such as "MAR-27". */
  expiry: string;
  lotSize: DecimalString | null;
  /** Points per 1.0 of price. Always above 0. */
  scalingFactor: DecimalString;
}

export interface Quote {
  bid: DecimalString | null;
  offer: DecimalString | null;
}

/** A margin tier. It starts at the `maxSize` of the preceding band in the same currency. */
export interface MarginBand {
  /** Deal size at which the band ends, or null for no upper bound. */
  maxSize: DecimalString | null;
  marginPercent: DecimalString;
  currency: CurrencyCode;
}

export interface MarketCurrency {
  code: CurrencyCode;
  /** Units of `code` per 1 unit of the account currency. Above 0 when present. */
  baseExchangeRate: DecimalString | null;
  isDefault: boolean;
}

/** Dealing terms of an instrument. They depend on the account that requested them. */
export interface MarketDetails {
  instrument: Instrument;
  /** IG's identifier of the underlying, such as "FT100". */
  marketId: string | null;
  /** ISO 3166 alpha-2 code. */
  country: string | null;
  sizeUnit: 'amount' | 'contracts' | 'shares';
  minDealSize: DecimalString | null;
  currencies: MarketCurrency[];
  /** In ascending order of size within each currency. Empty when IG sends no tiers. */
  marginBands: MarginBand[];
  guaranteedStopPremium: { value: DecimalString; unit: 'points' | 'percent' } | null;
}

export interface QuotedMarket {
  details: MarketDetails;
  quote: Quote;
}

export interface MarketSearchResult {
  epic: string;
  name: string;
  type: string;
  expiry: string;
  quote: Quote;
}

const LINEAR_TYPES = new Set([
  'INDICES',
  'SHARES',
  'CURRENCIES',
  'COMMODITIES',
  'RATES',
  'SECTORS',
]);

export function isLinearInstrument({ type }: Pick<Instrument, 'type'>): boolean {
  return LINEAR_TYPES.has(type);
}

export function isDatedContract({ expiry }: Pick<Instrument, 'expiry'>): boolean {
  return expiry !== 'DFB' && expiry !== '-';
}

/** Identifies the underlying, so that daily and dated contracts on it move together. */
export function getMarketKey(instrument: Instrument, details: MarketDetails | null): string {
  return details?.marketId ?? instrument.epic;
}
