import { isSupportedCurrency } from '../domain/money';
import { formatPlainNumber } from './digits';
import type { KindRules, TypedNumberOptions } from './typed-number-kinds';

export interface TypedNumberError {
  isValid: false;
  code:
    | 'empty'
    | 'tooLong'
    | 'notANumber'
    | 'exponent'
    | 'multipleNumbers'
    | 'misplacedSeparator'
    | 'ambiguous'
    | 'wrongCurrency'
    | 'wrongUnit'
    | 'negative'
    | 'tooManyDecimals'
    | 'tooLarge';
  /** For the user. */
  message: string;
}

const CURRENCY_SYMBOL_PATTERN = /^[A-Z]{0,2}[$¢£¥\u20A0-\u20BF]$/;

export function createError(code: TypedNumberError['code'], message: string): TypedNumberError {
  return { isValid: false, code, message };
}

export function createNotANumberError({ example }: KindRules): TypedNumberError {
  return createError('notANumber', `Enter a number, such as ${example}.`);
}

export function findUnitError(unit: string, options: TypedNumberOptions, rules: KindRules) {
  if (unit === '' || rules.units.includes(unit)) return null;
  const isCurrency = isSupportedCurrency(unit) || CURRENCY_SYMBOL_PATTERN.test(unit);
  if (isCurrency && options.kind === 'money') {
    return createError('wrongCurrency', `Enter the amount in ${options.currency}, not ${unit}.`);
  }
  if (isCurrency && options.kind === 'price') {
    return createError('wrongUnit', 'Enter the price as IG quotes it, without a currency.');
  }
  return createError('wrongUnit', `“${unit}” doesn’t belong here. Enter just the number.`);
}

export function diagnoseDigits(digits: string, rules: KindRules): TypedNumberError {
  if (/^[\d.,]+E[-+]?\d+$/.test(digits)) {
    return createError('exponent', 'Write the number out in full, without “e”.');
  }
  if (/^[\d.,']+$/.test(digits)) {
    return createError('misplacedSeparator', 'A comma or point is in the wrong place.');
  }
  if (/[\s\-+/*:;]/.test(digits)) return createError('multipleNumbers', 'Enter just one number.');
  return createNotANumberError(rules);
}

/** A decimal-comma keypad has no point, so a fourth decimal is its only way to type "4.125". */
export function createAmbiguityError(digits: string, { maxDecimals }: KindRules): TypedNumberError {
  const integer = digits.replace(/\D/, '');
  const fraction = formatPlainNumber(digits.replace(',', '.'), maxDecimals);
  const instruction =
    maxDecimals > 3 ? `Type ${integer}, or ${digits}0 for the decimal.` : 'Type the one you mean.';
  return createError('ambiguous', `Is that ${integer} or ${fraction}? ${instruction}`);
}

export function createDecimalsError({ maxDecimals }: KindRules): TypedNumberError {
  return createError(
    'tooManyDecimals',
    maxDecimals === 0 ? 'Enter a whole amount.' : `Use at most ${maxDecimals} decimal places.`,
  );
}
