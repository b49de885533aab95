import { useMemo } from 'react';
import { convertCoverRatio, findRatioError, type CoverRatio } from '../../domain/cover/cover-entry';
import { formatCoverEntryError } from '../../format/cover-entry-text';
import { formatCoverPercent, formatLeverage } from '../../format/ratios';
import { parseTypedNumber } from '../../format/typed-number';
import { useLinkedFields, type FieldText } from '../hooks/use-linked-fields';

type RatioText = FieldText<CoverRatio['field']>;

const FIELDS = {
  coverPercent: { label: 'Cover', suffix: '%', kind: 'percent', format: formatCoverPercent },
  leverage: { label: 'Leverage', suffix: '×', kind: 'leverage', format: formatLeverage },
} as const;

/** An empty field has neither a ratio nor an error. */
function parseRatio(source: RatioText | null): { ratio: CoverRatio | null; error?: string } {
  if (!source || source.text.trim() === '') return { ratio: null };
  const result = parseTypedNumber(source.text, { kind: FIELDS[source.field].kind });
  if (!result.isValid) return { ratio: null, error: result.message };
  const ratio = { field: source.field, value: result.value };
  const error = findRatioError(ratio);
  return error ? { ratio: null, error: formatCoverEntryError(error) } : { ratio };
}

/**
 * Links a cover % field to a leverage field. `ratio` is valid or null, and keeps its identity until
 * the text changes. Pass `error` to the `FieldGroup`, and spread the props on two `NumberField`s.
 */
export function useCoverRatioFields(initialCoverPercent?: number) {
  const { source, setSource, getFieldProps } = useLinkedFields<CoverRatio['field']>(
    initialCoverPercent === undefined
      ? null
      : { field: 'coverPercent', text: String(initialCoverPercent) },
  );
  const { ratio, error } = useMemo(() => parseRatio(source), [source]);

  function createFieldProps(field: CoverRatio['field']) {
    const { label, suffix, format } = FIELDS[field];
    const derivedText = ratio ? format(convertCoverRatio(ratio, field)).replace(suffix, '') : '';
    const isInvalid = error !== undefined && source?.field === field;
    const fieldProps = getFieldProps(field, derivedText);
    // No cover is 0%, but it has no leverage, so that field must not read "0×".
    const isBlank = field === 'leverage' && fieldProps.value === '';
    return { label, isInvalid, ...fieldProps, ...(isBlank ? { placeholder: '–' } : { suffix }) };
  }

  return {
    ratio,
    error,
    coverPercentProps: createFieldProps('coverPercent'),
    leverageProps: createFieldProps('leverage'),
    /** The value of a presets control. */
    coverPercent: ratio && convertCoverRatio(ratio, 'coverPercent').toNumber(),
    setCoverPercent: (percent: number) =>
      setSource({ field: 'coverPercent', text: String(percent) }),
  };
}
