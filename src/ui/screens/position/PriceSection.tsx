import { View } from 'react-native';
import type { Decimal } from '../../../domain/decimal';
import type { PositionPrice } from '../../../domain/valuation/price';
import { formatPrice } from '../../../format/prices';
import { formatPriceSource } from '../../../format/sources';
import { selectCurrentMinute } from '../../../state/app-state';
import { NumberField } from '../../components/NumberField';
import { Row } from '../../components/Row';
import { useAppState } from '../../hooks/use-app';
import type { FieldEditor } from './use-field-editor';

interface PriceSectionProps {
  price: PositionPrice;
  editor: FieldEditor<Decimal>;
}

/** Shows the fallback price and takes the user's own. It is empty while IG sends a price. */
export function PriceSection({ price, editor }: PriceSectionProps) {
  const source = formatPriceSource(price, useAppState(selectCurrentMinute));
  if (source === null) return null;
  return (
    <View>
      <Row label="Price used" detail={source} value={formatPrice(price.value)} />
      <NumberField
        label="Your price"
        placeholder={formatPrice(price.value)}
        hint="Used for estimates until IG sends a price."
        {...editor.fieldProps}
      />
    </View>
  );
}
