import type { AccountType } from '../domain/account';
import type { Direction } from '../domain/deal';
import type { Instrument, MarketDetails } from '../domain/market';
import type { CurrencyCode } from '../domain/money';
import { convertToDecimal, formatNumber, type Numeric } from './digits';
import { getCurrencySymbol } from './money';
import { selectNoun } from './text';

/** A position, an order or a plan. */
export interface SizedDeal {
  size: Numeric;
  currency: CurrencyCode;
  instrument: Pick<Instrument, 'type'>;
}

export interface SizeParts {
  /** "£0.60", "5,000" */
  figure: string;
  /** "a point", "shares" */
  unit: string;
}

type SizeDetails = Pick<MarketDetails, 'sizeUnit'> | null;

const MAX_SIZE_DECIMALS = 8;

function getSizeUnit({ instrument }: SizedDeal, accountType: AccountType, details: SizeDetails) {
  if (accountType === 'spreadBet') return 'amount';
  return details?.sizeUnit ?? (instrument.type === 'SHARES' ? 'shares' : 'contracts');
}

export function formatSizeParts(
  deal: SizedDeal,
  accountType: AccountType,
  details: SizeDetails,
): SizeParts {
  const size = convertToDecimal(deal.size);
  const sizeUnit = getSizeUnit(deal, accountType, details);
  if (sizeUnit === 'amount') {
    const figure = formatNumber(size, {
      minDecimals: size.isInteger() ? 0 : 2,
      maxDecimals: MAX_SIZE_DECIMALS,
      symbol: getCurrencySymbol(deal.currency),
    });
    return { figure, unit: 'a point' };
  }
  return {
    figure: formatNumber(size, { maxDecimals: MAX_SIZE_DECIMALS }),
    unit: selectNoun(size.toNumber(), sizeUnit === 'shares' ? 'share' : 'contract'),
  };
}

/** "£4 a point", "2 contracts", "5,000 shares" */
export function formatSize(
  deal: SizedDeal,
  accountType: AccountType,
  details: SizeDetails,
): string {
  const { figure, unit } = formatSizeParts(deal, accountType, details);
  return `${figure} ${unit}`;
}

export function formatDirection(direction: Direction): string {
  return direction === 'buy' ? 'Buy' : 'Sell';
}

/** "Buy £4 a point", "Sell 2 contracts" */
export function formatDeal(
  deal: SizedDeal & { direction: Direction },
  accountType: AccountType,
  details: SizeDetails,
): string {
  return `${formatDirection(deal.direction)} ${formatSize(deal, accountType, details)}`;
}

/** Matches "MAR-27" and "25-OCT-27". */
const DATED_EXPIRY_PATTERN = /^(?:(\d{1,2})-)?([A-Z])([A-Z]{2})-(\d{2})$/;

/** "Daily", "No expiry", "Mar 2027", "25 Oct 2027". Any other form is shown as IG sent it. */
export function formatExpiry(expiry: string): string {
  if (expiry === 'DFB') return 'Daily';
  if (expiry === '-') return 'No expiry';
  const match = DATED_EXPIRY_PATTERN.exec(expiry.toUpperCase());
  if (!match) return expiry;
  const [, day, monthInitial, monthRest = '', year] = match;
  const monthAndYear = `${monthInitial}${monthRest.toLowerCase()} 20${year}`;
  return day ? `${Number(day)} ${monthAndYear}` : monthAndYear;
}
