import type { Decimal } from '../domain/decimal';
import { getMinorUnitDigits, type CurrencyCode } from '../domain/money';
import { getCurrencySymbol } from './money';

export type TypedNumberOptions = {
  /** Allows a negative value. */
  isSigned?: boolean;
} & (
  | { kind: 'money'; currency: CurrencyCode }
  | {
      kind: 'price';
      /** A recent price of the market. It decides whether "9,862" is 9862 or 9.862. */
      referencePrice?: Decimal;
    }
  | { kind: 'percent' | 'leverage' | 'points' }
);

export interface KindRules {
  /** Upper-case units that may stand before or after the digits. */
  units: readonly string[];
  maxDecimals: number;
  maxMagnitude: number;
  /** Shown in the message for text that is not a number. */
  example: string;
}

const MAX_DECIMALS = 8;

/** In minor units of up to 4 digits, this is still a safe integer. */
const MAX_AMOUNT = 100_000_000_000;

const RULES_BY_KIND = {
  percent: { units: ['%'], maxDecimals: MAX_DECIMALS, maxMagnitude: 100_000, example: '12.5' },
  leverage: { units: ['X', '×'], maxDecimals: MAX_DECIMALS, maxMagnitude: 100_000, example: '4' },
  price: { units: [], maxDecimals: MAX_DECIMALS, maxMagnitude: 1e9, example: '7136.4' },
  points: {
    units: ['PT', 'PTS', 'POINT', 'POINTS'],
    maxDecimals: 2,
    maxMagnitude: 1e9,
    example: '250',
  },
} satisfies Record<string, KindRules>;

function getCurrencyUnits(currency: CurrencyCode): string[] {
  const symbol = getCurrencySymbol(currency).trim();
  // The holder of any dollar account writes a bare "$" for that account's dollar.
  const dollarUnits = symbol.endsWith('$') ? ['$', `${currency.slice(0, 2)}$`] : [];
  return [currency, symbol, ...dollarUnits];
}

export function getKindRules(options: TypedNumberOptions): KindRules {
  if (options.kind !== 'money') return RULES_BY_KIND[options.kind];
  return {
    units: getCurrencyUnits(options.currency),
    maxDecimals: getMinorUnitDigits(options.currency),
    maxMagnitude: MAX_AMOUNT,
    example: '1,250',
  };
}
