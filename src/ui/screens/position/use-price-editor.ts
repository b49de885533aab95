import type { Decimal } from '../../../domain/decimal';
import type { PositionValuation } from '../../../domain/valuation/position-valuation';
import { formatPlainNumber } from '../../../format/digits';
import { parseTypedNumber, type ParsedText } from '../../../format/typed-number';
import { saveTypedPrice } from '../../../state/typed-prices';
import { useApp } from '../../hooks/use-app';
import { useFieldEditor } from './use-field-editor';

function parsePrice(text: string, referencePrice: Decimal): ParsedText<Decimal> {
  const parsed = parseTypedNumber(text, { kind: 'price', referencePrice });
  const isZero = parsed.isValid && parsed.value.isZero();
  return isZero ? { isValid: false, message: 'Enter a price above 0.' } : parsed;
}

export function usePriceEditor(
  { position, price }: PositionValuation,
  isInitiallyOpen: boolean,
  onFocus: () => void,
) {
  const app = useApp();
  return useFieldEditor({
    isAvailable: price.source !== 'live',
    isInitiallyOpen,
    onFocus,
    savedText: price.source === 'typed' ? formatPlainNumber(price.value) : '',
    saveLabel: 'Use this price',
    parseText: (text) => parsePrice(text, price.value),
    writeValue: (value) => saveTypedPrice(app, position.dealId, value),
  });
}
