import { useMemo, useState } from 'react';
import type { Direction } from '../../../domain/deal';
import type { Decimal } from '../../../domain/decimal';
import { createMoney, type CurrencyCode, type Money } from '../../../domain/money';
import { formatPlainNumber } from '../../../format/digits';
import { formatAmountEntry } from '../../../format/money';
import { parseTypedNumber } from '../../../format/typed-number';
import type { TypedNumberOptions } from '../../../format/typed-number-kinds';
import { useCoverRatioFields } from '../../common/use-cover-ratio-fields';

const DEFAULT_COVER_PERCENT = 25;

/** An empty field has neither a value nor an error. */
export function parsePositiveNumber(
  text: string,
  options: TypedNumberOptions,
): { value: Decimal | null; error?: string } {
  if (text.trim() === '') return { value: null };
  const result = parseTypedNumber(text, options);
  if (!result.isValid) return { value: null, error: result.message };
  return result.value.isZero() ? { value: null, error: 'Enter a number above 0.' } : result;
}

/** The entries that are kept when the market changes. */
export function usePlanForm(currency: CurrencyCode, initialAmountText = '') {
  const [direction, setDirection] = useState<Direction>('buy');
  const [amountText, setAmountText] = useState(initialAmountText);
  const ratioFields = useCoverRatioFields(DEFAULT_COVER_PERCENT);
  const { value: amount, error: amountError } = useMemo(
    () => parsePositiveNumber(amountText, { kind: 'money', currency }),
    [amountText, currency],
  );
  const setAmount = (money: Money) => setAmountText(formatAmountEntry(money));
  return {
    currency,
    direction,
    setDirection,
    amountText,
    setAmountText,
    amount,
    amountError,
    ratioFields,
    setAmount,
    groupAmountDigits: () => amount && setAmount(createMoney(amount, currency)),
    setLeverage: (leverage: Decimal) =>
      ratioFields.leverageProps.onChangeText(formatPlainNumber(leverage)),
  };
}

export type PlanForm = ReturnType<typeof usePlanForm>;
