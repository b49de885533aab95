import type { FieldError } from 'react-hook-form';
import type { FundingRate } from '../../../domain/costs/funding-rate';
import type { RateGroup } from '../../../domain/costs/missing-rates';
import type { Timestamp } from '../../../domain/time';
import { parseFundingRate } from '../../../format/holding-cost-text';

/** A field has no entry until its row has mounted. */
export type RateTexts = Record<string, string>;

/** react-hook-form reads a "." in a field name as a nested path. */
export function getFieldName({ key }: RateGroup): string {
  return key.replace(/\./g, '/');
}

export function getTypedText(texts: RateTexts, group: RateGroup): string {
  return texts[getFieldName(group)]?.trim() ?? '';
}

/** Validates every non-empty field. Per-field rules would skip the rows that the list unmounted. */
export function resolveRatesForm(texts: RateTexts, groups: readonly RateGroup[], now: Timestamp) {
  const rates: FundingRate[] = [];
  const errors: Record<string, FieldError> = {};
  for (const group of groups) {
    const text = getTypedText(texts, group);
    if (text === '') continue;
    const result = parseFundingRate(text, group.valuations[0].position, now);
    if (result.isValid) rates.push(result.value);
    else errors[getFieldName(group)] = { type: 'validate', message: result.message };
  }
  return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: rates, errors: {} };
}
