import { Decimal } from '../domain/decimal';
import { isSupportedCurrency } from '../domain/money';
import { formatNumber } from './digits';
import {
  createAmbiguityError,
  createDecimalsError,
  createError,
  createNotANumberError,
  diagnoseDigits,
  findUnitError,
  type TypedNumberError,
} from './typed-number-errors';
import { getKindRules, type KindRules, type TypedNumberOptions } from './typed-number-kinds';
import {
  normalizeTypedText,
  readDigits,
  splitTypedText,
  type Reading,
  type TypedParts,
} from './typed-text';

export type TypedNumberResult = { isValid: true; value: Decimal } | TypedNumberError;

/** The value of a field after all of its checks, or the message for the user. */
export type ParsedText<T> = { isValid: true; value: T } | { isValid: false; message: string };

const MAX_TEXT_LENGTH = 40;
/** The two readings of a price differ 1,000 times, so at most one is within this factor. */
const REFERENCE_PRICE_FACTOR = 10;
/** Brokers write a leverage of 30 as both "30:1" and "1:30". */
const LEVERAGE_RATIO_PATTERN = / ?: ?1$|^1 ?: ?/;

function isNearPrice({ digits }: Reading, referencePrice: Decimal): boolean {
  const ratio = Number(digits) / referencePrice.toNumber();
  return ratio > 1 / REFERENCE_PRICE_FACTOR && ratio < REFERENCE_PRICE_FACTOR;
}

/**
 * Only a single separator before exactly three digits ("1,250", "1.250") has two readings.
 * The app's own reading, with a decimal point, is taken where the field supports no other.
 */
function selectReading(
  digits: string,
  options: TypedNumberOptions,
  rules: KindRules,
): Reading | TypedNumberError {
  const pointReading = readDigits(digits, '.');
  const commaReading = readDigits(digits, ',');
  if (!pointReading || !commaReading || pointReading.digits === commaReading.digits) {
    return pointReading ?? commaReading ?? diagnoseDigits(digits, rules);
  }

  const referencePrice = options.kind === 'price' ? options.referencePrice : undefined;
  const nearReading =
    referencePrice &&
    [pointReading, commaReading].find((reading) => isNearPrice(reading, referencePrice));
  if (nearReading) return nearReading;

  const allowsThreeDecimals = rules.maxDecimals >= 3;
  if (digits.includes(allowsThreeDecimals ? '.' : ',')) return pointReading;

  return createAmbiguityError(digits, rules);
}

function parseParts(parts: TypedParts, options: TypedNumberOptions): TypedNumberResult {
  const kindRules = getKindRules(options);
  // "K" is the thousands suffix, unless it starts a currency code such as "KRW".
  const isThousands =
    options.kind === 'money' && parts.suffix.startsWith('K') && !isSupportedCurrency(parts.suffix);
  const exponent = isThousands ? 3 : 0;
  const rules = { ...kindRules, maxDecimals: kindRules.maxDecimals + exponent };

  const unitError =
    findUnitError(parts.prefix, options, rules) ??
    findUnitError(isThousands ? parts.suffix.slice(1) : parts.suffix, options, rules);
  if (unitError) return unitError;

  const reading = selectReading(parts.digits, options, rules);
  if ('code' in reading) return reading;
  // Trailing zeros count: "4,0000" is more likely a mistyped 40,000 than 4.
  if (reading.decimalCount > rules.maxDecimals) return createDecimalsError(kindRules);

  const magnitude = new Decimal(reading.digits).shiftedBy(exponent);
  if (magnitude.isGreaterThan(rules.maxMagnitude)) {
    const limit = formatNumber(rules.maxMagnitude, { maxDecimals: 0 });
    return createError('tooLarge', `That’s too large. The limit is ${limit}.`);
  }
  if (parts.sign !== '-' || magnitude.isZero()) return { isValid: true, value: magnitude };
  return options.isSigned
    ? { isValid: true, value: magnitude.negated() }
    : createError('negative', 'Enter a number without a minus sign.');
}

/** Reads a number as people type or paste it. The caller checks the range of its own field. */
export function parseTypedNumber(text: string, options: TypedNumberOptions): TypedNumberResult {
  if (text.length > MAX_TEXT_LENGTH) {
    return createError('tooLong', `That’s too long. Use at most ${MAX_TEXT_LENGTH} characters.`);
  }
  const normalizedText = normalizeTypedText(text);
  if (normalizedText === '') return createError('empty', 'Enter a number.');

  const parts = splitTypedText(
    options.kind === 'leverage'
      ? normalizedText.replace(LEVERAGE_RATIO_PATTERN, '')
      : normalizedText,
  );
  return parts ? parseParts(parts, options) : createNotANumberError(getKindRules(options));
}
