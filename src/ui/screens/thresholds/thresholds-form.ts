import type { FieldErrors, ResolverResult } from 'react-hook-form';
import { Decimal } from '../../../domain/decimal';
import {
  MAX_THRESHOLD_PERCENT,
  validateThresholds,
  type ThresholdError,
} from '../../../domain/risk/thresholds';
import type { Thresholds } from '../../../domain/settings';
import { formatPercent } from '../../../format/ratios';
import { parseTypedNumber } from '../../../format/typed-number';

/** The typed text of each field. */
export type ThresholdValues = Record<keyof Thresholds, string>;

const FIELDS = ['marginCallPercent', 'closeOutPercent'] as const;

const MESSAGE_BY_REASON: Record<ThresholdError['reason'], string> = {
  notAboveZero: 'Enter a level above 0%.',
  aboveMaximum: `Enter a level of at most ${formatPercent(MAX_THRESHOLD_PERCENT)}.`,
  notBelowMarginCall: 'Close-out must be below the margin-call level.',
};

export function resolveThresholdsForm(
  values: ThresholdValues,
): ResolverResult<ThresholdValues, Thresholds> {
  const thresholds = { ...values };
  const errors: FieldErrors<ThresholdValues> = {};
  for (const field of FIELDS) {
    const parsed = parseTypedNumber(values[field], { kind: 'percent' });
    if (parsed.isValid) thresholds[field] = parsed.value.toFixed();
    else errors[field] = { type: parsed.code, message: parsed.message };
  }
  if (Object.keys(errors).length > 0) return { values: {}, errors };

  const error = validateThresholds(thresholds);
  if (!error) return { values: thresholds, errors: {} };
  return {
    values: {},
    errors: { [error.field]: { type: error.reason, message: MESSAGE_BY_REASON[error.reason] } },
  };
}

/** Returns null while a field is invalid. */
export function parseThresholds(values: ThresholdValues): Thresholds | null {
  const { marginCallPercent, closeOutPercent } = resolveThresholdsForm(values).values;
  return marginCallPercent && closeOutPercent ? { marginCallPercent, closeOutPercent } : null;
}

export function areThresholdsEqual(first: Thresholds, second: Thresholds): boolean {
  return FIELDS.every((field) => new Decimal(first[field]).isEqualTo(second[field]));
}

export function isAnyThresholdLower(thresholds: Thresholds, reference: Thresholds): boolean {
  return FIELDS.some((field) => new Decimal(thresholds[field]).isLessThan(reference[field]));
}
