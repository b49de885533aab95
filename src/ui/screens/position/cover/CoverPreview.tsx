import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AccountSummary, PositionSummary } from '../../../../domain/account-summary';
import {
  calculateCoverEndPrice,
  type CoverValuation,
} from '../../../../domain/cover/cover-valuation';
import { previewFreeFunds } from '../../../../domain/cover/free-funds';
import type { PositionValuation } from '../../../../domain/valuation/position-valuation';
import { formatMoney } from '../../../../format/money';
import { formatTriggerPrice } from '../../../../format/prices';
import { Banner } from '../../../components/Banner';
import { ChangeRow } from '../../../components/ChangeRow';

const MESSAGE_BY_CAUSE = {
  cover: 'That sets aside more than you have free.',
  marginCall: 'The account is short even without any cover.',
} as const;

function formatCoverEnd(valuation: PositionValuation, cover: CoverValuation | null): string {
  if (!cover) return 'No cover';
  const endPrice = calculateCoverEndPrice(valuation, cover.amount);
  if (!endPrice.isKnown) return 'Unknown';
  if (endPrice.value === null) return 'Covered to zero';
  return formatTriggerPrice(endPrice.value, valuation.price.value, valuation.terms.scalingFactor);
}

interface CoverPreviewProps {
  summary: AccountSummary;
  position: PositionSummary;
  /** Null previews no change. */
  nextCover: CoverValuation | null;
  /** Shown above the shortfall banner, so that the banner cannot move a slider during a drag. */
  children: ReactNode;
}

export function CoverPreview({ summary, position, nextCover, children }: CoverPreviewProps) {
  const { valuation, cover: before } = position;
  const after = nextCover ?? before;
  const { freeFunds, shortfall } = previewFreeFunds(summary.valuation, summary.funds, [
    { before, after },
  ]);
  return (
    <View>
      <ChangeRow
        label="Free to trade"
        before={formatMoney(summary.funds.freeFunds)}
        after={formatMoney(freeFunds)}
        afterTone={shortfall ? 'loss' : undefined}
      />
      <ChangeRow
        label="Cover ends at"
        before={formatCoverEnd(valuation, before)}
        after={formatCoverEnd(valuation, after)}
      />
      {children}
      {shortfall && (
        <Banner
          status="warning"
          title={`${formatMoney(shortfall.amount)} short`}
          message={MESSAGE_BY_CAUSE[shortfall.cause]}
        />
      )}
    </View>
  );
}
