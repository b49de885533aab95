import type { FundingRate } from '../domain/costs/funding-rate';
import { resolveFundingRateEntry } from '../domain/costs/funding-rate-entry';
import type { Position } from '../domain/deal';
import type { Money } from '../domain/money';
import type { Timestamp } from '../domain/time';
import { formatCost } from './charge-text';
import { formatDate } from './dates';
import { markEstimate } from './estimate';
import { formatPercent, formatSignedPercent } from './ratios';
import { parseTypedNumber, type ParsedText } from './typed-number';

/** "£7.56 a day", "≈£7.56 a day", "£1.20 credit a day" */
export function formatHoldingCost(
  cost: Money,
  period: 'day' | 'year',
  isEstimate: boolean,
): string {
  return `${markEstimate(formatCost(cost), isEstimate)} a ${period}`;
}

export function formatFundingRateSource(rate: FundingRate, now: Timestamp): string {
  const date = formatDate(rate.effectiveAt, now);
  switch (rate.source) {
    case 'user':
      return `Your rate from ${date}`;
    case 'charge':
      return `From IG’s charge on ${date}`;
    case 'pooledCharge':
      return rate.direction === 'sell'
        ? `Estimated from IG’s charge on ${date}, before borrowing fees`
        : `Estimated from IG’s charge on ${date}`;
  }
}

export function parseFundingRate(
  text: string,
  { instrument, direction }: Position,
  now: Timestamp,
): ParsedText<FundingRate> {
  const parsed = parseTypedNumber(text, { kind: 'percent', isSigned: true });
  if (!parsed.isValid) return parsed;
  const entry = resolveFundingRateEntry({ epic: instrument.epic, direction }, parsed.value, now);
  if (entry.isValid) return { isValid: true, value: entry.rate };
  const { minPercent, maxPercent } = entry.error;
  return {
    isValid: false,
    message: `Enter a yearly rate from ${formatSignedPercent(minPercent)} to ${formatPercent(maxPercent)}.`,
  };
}
