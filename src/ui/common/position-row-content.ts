import { isNegative, isPositive } from 'dinero.js';
import type { AccountType } from '../../domain/account';
import type { PositionSummary } from '../../domain/account-summary';
import type { Money } from '../../domain/money';
import { formatShortMoney, formatSignedMoney } from '../../format/money';
import { formatCoverSummary, formatPositionDeal } from '../../format/position-text';
import { formatUnknownReason } from '../../format/sources';
import type { Tone } from '../../theme/colors';
import { describeRowDistance, type RowDistance } from './position-row-distance';

/** Holds primitives only, so that a shallow comparison tells whether a row has changed. */
export interface PositionRowContent extends RowDistance {
  dealId: string;
  name: string;
  deal: string;
  profitLoss: string;
  profitLossTone: Tone;
  /** Null when the position has no cover. */
  cover: string | null;
  /** Qualifies the row's figures. It is empty for most positions. */
  note: string;
}

export function getProfitLossTone(profitLoss: Money): Tone {
  if (isNegative(profitLoss)) return 'loss';
  return isPositive(profitLoss) ? 'gain' : 'text';
}

interface PositionRowOptions {
  accountType: AccountType;
  nearCloseOutPercent: number;
  isExposureShown: boolean;
}

function formatNote({ valuation, risk }: PositionSummary, isExposureShown: boolean): string {
  const { profitLoss, notional, terms } = valuation;
  const exposureLabel = terms.isLinear ? 'Exposure' : 'Premium';
  const distanceReason = risk.closeOut.kind === 'unknown' ? risk.closeOut.reason : null;
  const hasOwnReason = !profitLoss.isKnown && profitLoss.reason !== distanceReason;
  const notes = [
    isExposureShown &&
      `${exposureLabel} ${notional.isKnown ? formatShortMoney(notional.value) : 'unknown'}`,
    hasOwnReason && formatUnknownReason(profitLoss.reason),
    risk.isEstimate && 'Estimate',
    risk.isHedged && 'Hedged',
  ];
  return notes.filter(Boolean).join(' · ');
}

export function createPositionRowContent(
  position: PositionSummary,
  { accountType, nearCloseOutPercent, isExposureShown }: PositionRowOptions,
): PositionRowContent {
  const { dealId, valuation, cover, risk } = position;
  const { profitLoss } = valuation;
  return {
    dealId,
    name: valuation.position.instrument.name,
    deal: formatPositionDeal(valuation, accountType),
    profitLoss: profitLoss.isKnown ? formatSignedMoney(profitLoss.value) : 'P/L unknown',
    profitLossTone: profitLoss.isKnown ? getProfitLossTone(profitLoss.value) : 'muted',
    cover: cover && formatCoverSummary(cover),
    note: formatNote(position, isExposureShown),
    ...describeRowDistance(risk, nearCloseOutPercent),
  };
}
