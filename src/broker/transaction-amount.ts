import { Decimal, type DecimalString } from '../domain/decimal';
import { MAX_MAGNITUDE } from './schemas/fields';

/** A comma must separate thousands, so that a decimal comma is never read as 100 times more. */
const AMOUNT_PATTERN = /^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;

/**
 * Parses a `profitAndLoss` value such as "£-2,500.00" or "-$9". Returns null unless `text` is an
 * amount with `currencySymbol` as its prefix, or with no prefix.
 */
export function parseTransactionAmount(text: string, currencySymbol: string): DecimalString | null {
  const normalizedText = text.trim().replace('\u2212', '-');
  const leadingSign = /^[+-]?/.exec(normalizedText)?.[0] ?? '';
  const unsignedText = normalizedText.slice(leadingSign.length);
  // The symbol is removed by its exact text, because it can contain a dot ("$.").
  const numberText = unsignedText.startsWith(currencySymbol)
    ? leadingSign + unsignedText.slice(currencySymbol.length).trimStart()
    : normalizedText;
  if (!AMOUNT_PATTERN.test(numberText)) return null;

  const amount = new Decimal(numberText.replace(/[+,]/g, ''));
  return amount.abs().isLessThanOrEqualTo(MAX_MAGNITUDE) ? amount.toString() : null;
}
