import { resolveCoverEntry, type CoverEntry } from '../../../../domain/cover/cover-entry';
import { valueCover, type CoverValuation } from '../../../../domain/cover/cover-valuation';
import type { PositionValuation } from '../../../../domain/valuation/position-valuation';
import { formatCoverEntryError } from '../../../../format/cover-entry-text';
import { formatAmountEntry } from '../../../../format/money';
import { formatCoverPercent, formatLeverage } from '../../../../format/ratios';
import { parseTypedNumber, type ParsedText } from '../../../../format/typed-number';
import type { FieldText } from '../../../hooks/use-linked-fields';

export type CoverField = CoverEntry['field'];

export function parseCover(
  { field, text }: FieldText<CoverField>,
  valuation: PositionValuation,
): ParsedText<CoverValuation> {
  const optionsByField = {
    amount: { kind: 'money', currency: valuation.terms.accountCurrency },
    coverPercent: { kind: 'percent' },
    leverage: { kind: 'leverage' },
  } as const;
  const parsed = parseTypedNumber(text, optionsByField[field]);
  if (!parsed.isValid) return parsed;
  const entry = resolveCoverEntry(valuation, { field, value: parsed.value });
  return entry.isValid
    ? { isValid: true, value: valueCover(valuation, entry.amount) }
    : { isValid: false, message: formatCoverEntryError(entry.error) };
}

/** Returns the text of each field without its unit, which the field draws itself. */
export function formatCoverFields(cover: CoverValuation | null): Record<CoverField, string> {
  if (!cover) return { amount: '', coverPercent: '', leverage: '' };
  const { amount, ratios } = cover;
  return {
    amount: formatAmountEntry(amount),
    coverPercent: ratios ? formatCoverPercent(ratios.coverPercent).replace('%', '') : '',
    leverage: ratios ? formatLeverage(ratios.leverage).replace('×', '') : '',
  };
}
