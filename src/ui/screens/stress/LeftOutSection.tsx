import { memo } from 'react';
import { View } from 'react-native';
import type { LeftOutDeals, ProjectionModel } from '../../../domain/risk/projection-model';
import { formatUnknownReason } from '../../../format/sources';
import { formatCount } from '../../../format/text';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { CappedRows } from './CappedRows';

function listRows({ deals, unreadableCount }: LeftOutDeals, noun: 'Position' | 'Order') {
  const rows = deals.map(({ dealId, marketName, reason }) => ({
    id: dealId,
    label: marketName,
    detail: `${noun} · ${formatUnknownReason(reason)}`,
  }));
  if (unreadableCount === 0) return rows;
  const label = formatCount(unreadableCount, noun.toLowerCase());
  return [...rows, { id: noun, label, detail: 'The app couldn’t read what IG sent' }];
}

export const LeftOutSection = memo(function LeftOutSection({
  leftOut,
}: Pick<ProjectionModel, 'leftOut'>) {
  const rows = [...listRows(leftOut.positions, 'Position'), ...listRows(leftOut.orders, 'Order')];
  if (rows.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title="Left out"
        subtitle="The test can’t count what these would gain or lose."
      />
      <CappedRows
        items={rows}
        title="Left out"
        getKey={({ id }) => id}
        renderItem={({ label, detail }) => <Row label={label} detail={detail} />}
      />
    </View>
  );
});
