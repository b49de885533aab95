import { equal } from 'dinero.js';
import { memo } from 'react';
import type { CoverValuation } from '../../../domain/cover/cover-valuation';
import type { PositionValuation } from '../../../domain/valuation/position-valuation';
import { formatMoney, formatTrimmedMoney } from '../../../format/money';
import { formatPositionDeal } from '../../../format/position-text';
import { formatCoverPercent } from '../../../format/ratios';
import { Row } from '../../components/Row';
import { useAppState } from '../../hooks/use-app';

export interface CoverChangeItem {
  valuation: PositionValuation;
  before: CoverValuation | null;
  /** Absent until a cover level is chosen. */
  after?: CoverValuation;
  isRaisedToMargin?: boolean;
}

function formatDetail({ valuation, before, after, isRaisedToMargin }: CoverChangeItem): string {
  if (!after) {
    const { notional } = valuation;
    return notional.isKnown ? `${formatTrimmedMoney(notional.value)} exposure` : '';
  }
  if (before && equal(before.amount, after.amount)) return 'No change';
  const parts = [
    isRaisedToMargin ? 'At margin' : after.ratios && formatCoverPercent(after.ratios.coverPercent),
    before && `was ${formatTrimmedMoney(before.effectiveAmount)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

const CoverChangeRow = memo(function CoverChangeRow({ item }: { item: CoverChangeItem }) {
  const accountType = useAppState((state) => state.summary?.valuation.account.type);
  const cover = item.after ?? item.before;
  return (
    <Row
      label={item.valuation.position.instrument.name}
      detail={accountType && formatPositionDeal(item.valuation, accountType)}
      value={cover ? formatMoney(cover.effectiveAmount) : 'No cover'}
      valueTone={item.after ? 'text' : 'muted'}
      valueDetail={formatDetail(item)}
    />
  );
});

/** The `ListScreen` props that list cover changes. */
export const COVER_CHANGE_LIST_PROPS = {
  keyExtractor: (item: CoverChangeItem) => item.valuation.position.dealId,
  renderItem: ({ item }: { item: CoverChangeItem }) => <CoverChangeRow item={item} />,
};
