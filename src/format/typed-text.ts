/** Zero-width characters, direction marks and the soft hyphen, which pasted text can carry. */
const INVISIBLE_PATTERN = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
/** Both Arabic-Indic ranges start at a multiple of 16, so the low 4 bits are the digit. */
const ARABIC_INDIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/**
 * Converts digits, signs and separators to ASCII, and letters to upper case.
 * NFKC normalisation is unsuitable, because it converts "5²" to "52".
 */
export function normalizeTypedText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(FULL_WIDTH_PATTERN, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(ARABIC_INDIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2018\u2019\u02BC\u066C]/g, "'")
    .replace(/\u066B/g, '.')
    .replace(/\u066A/g, '%')
    .replace(/\uFFE1/g, '£')
    .replace(/\uFFE5/g, '¥')
    .replace(/[\t\n\r]+/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .toUpperCase();
}

export interface TypedParts {
  sign: '+' | '-' | '';
  /** From the first digit or decimal separator to the last. */
  digits: string;
  /** The text before and after the digits, without the sign and whitespace. */
  prefix: string;
  suffix: string;
}

const PARTS_PATTERN = /^([^\d.,]*)([\d.,](?:[\s\S]*[\d.,])?)([^\d.,]*)$/;

/** Splits normalised text. Returns null when it has no digit. */
export function splitTypedText(text: string): TypedParts | null {
  const [, prefix = '', digits = '', suffix = ''] = PARTS_PATTERN.exec(text) ?? [];
  if (!/\d/.test(digits)) return null;
  const sign = (['-', '+'] as const).find((candidate) => prefix.includes(candidate)) ?? '';
  return {
    sign,
    digits,
    prefix: prefix.replace(sign, '').replace(/\s/g, ''),
    suffix: suffix.replace(/\s/g, ''),
  };
}

/** One way to read the separators in a number. */
export interface Reading {
  /** Ungrouped, with a decimal point, such as "1250.50". */
  digits: string;
  decimalCount: number;
}

const PATTERN_BY_DECIMAL_SEPARATOR = {
  '.': /^(\d*|[1-9]\d{0,2}([, '])\d{3}(?:\2\d{3})*)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}([. '])\d{3}(?:\2\d{3})*)(?:,(\d*))?$/,
};

/** Returns null unless `digits` is well formed with `decimalSeparator` and groups of three. */
export function readDigits(digits: string, decimalSeparator: '.' | ','): Reading | null {
  const match = PATTERN_BY_DECIMAL_SEPARATOR[decimalSeparator].exec(digits);
  if (!match) return null;
  const [, groupedInteger = '', , fraction = ''] = match;
  const integer = groupedInteger.replace(/\D/g, '') || '0';
  return { digits: fraction ? `${integer}.${fraction}` : integer, decimalCount: fraction.length };
}
