import { View } from 'react-native';
import type { Fill } from '../../../domain/risk/deal-projection';
import { formatPrice } from '../../../format/prices';
import { formatFillKind } from '../../../format/stress-text';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { CappedRows } from './CappedRows';

function FillRow({ marketName, kind, level }: Fill) {
  return (
    <Row label={marketName} detail={formatFillKind(kind)} value={`at ${formatPrice(level)}`} />
  );
}

export function FillsSection({ fills }: { fills: readonly Fill[] }) {
  if (fills.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Fills on the way" />
      <CappedRows
        items={fills}
        title="Fills on the way"
        getKey={({ dealId }) => dealId}
        renderItem={(fill) => <FillRow {...fill} />}
      />
    </View>
  );
}
