import type { Fill } from '../domain/risk/deal-projection';
import { MAX_MOVE_PERCENT, type MoveError } from '../domain/risk/move';
import type { LeftOutDeals } from '../domain/risk/projection-model';
import type { AssetClass, MoveTarget } from '../domain/stress/scenario';
import type { StressResult } from '../domain/stress/stress-test';
import type { MarginState } from '../domain/risk/thresholds';
import { formatNumber } from './digits';
import { ESTIMATE_NOTE, markEstimate } from './estimate';
import { formatMarginLevel, formatPercent } from './ratios';
import { formatCount, formatNameList } from './text';

const LABEL_BY_STATE: Record<MarginState, string> = {
  fine: 'No margin call',
  marginCall: 'Margin call',
  closeOut: 'Close-out',
};

const LABEL_BY_FILL_KIND: Record<Fill['kind'], string> = {
  order: 'Order opens',
  takeProfit: 'Take-profit fills',
  guaranteedStop: 'Guaranteed stop fills',
  stop: 'Stop fills',
};

const LABEL_BY_ASSET_CLASS: Record<AssetClass, string> = {
  index: 'Indices',
  volatilityIndex: 'Volatility indices',
  share: 'Shares',
  commodity: 'Commodities',
  bond: 'Bonds',
  preciousMetal: 'Gold and silver',
  crypto: 'Crypto',
};

/** "Margin call", or "Margin call comes first" when the move ends in a better state. */
export function formatStressState({ state, finalState, isNearMarginCall }: StressResult): string {
  if (isNearMarginCall) return 'Near a margin call';
  return state === finalState ? LABEL_BY_STATE[state] : `${LABEL_BY_STATE[state]} comes first`;
}

/** "77%", "≈77%", or "No margin" when `levelPercent` is null. */
export function formatProjectedLevel(levelPercent: number | null, isEstimate = false): string {
  if (levelPercent === null) return 'No margin';
  return markEstimate(formatMarginLevel(levelPercent), isEstimate);
}

function formatLeftOutPositions({ deals, unreadableCount, totalCount }: LeftOutDeals): string {
  return unreadableCount === 0
    ? formatNameList(deals.map(({ marketName }) => marketName))
    : formatCount(totalCount, 'position');
}

/** Says what makes every result of an account incomplete. Empty when nothing does. */
export function formatStressCaveat(result: StressResult): string {
  const { leftOut, ignoredOrderCount, isEstimate } = result;
  const leftOutText = [
    leftOut.positions.totalCount > 0 && formatLeftOutPositions(leftOut.positions),
    ignoredOrderCount > 0 && formatCount(ignoredOrderCount, 'pending order'),
  ]
    .filter(Boolean)
    .join(' and ');
  return [
    leftOutText && `Leaves out ${leftOutText}, so it could be worse.`,
    isEstimate && ESTIMATE_NOTE,
  ]
    .filter(Boolean)
    .join(' ');
}

/** "falls 25%", "rises 2.5%", "stays where it is" */
export function formatMovePhrase(movePercent: number): string {
  if (movePercent === 0) return 'stays where it is';
  return `${movePercent < 0 ? 'falls' : 'rises'} ${formatPercent(Math.abs(movePercent))}`;
}

/** "−25", "+2.5": the text of a move field, ungrouped so that it can be edited. */
export function formatMoveEntry(movePercent: number, maxDecimals = 2): string {
  return formatNumber(movePercent, { maxDecimals, hasPlusSign: true }).replace(/,/g, '');
}

/** Spells out a typed rise, because typing over a fall also replaces its minus sign. */
export function formatRiseHint(movePercent: number): string | undefined {
  return movePercent > 0 ? 'A rise. Tap ± for a fall.' : undefined;
}

export function formatMoveError(error: MoveError): string {
  return error === 'belowMinimum'
    ? 'A price can’t fall by more than 100%.'
    : `The largest rise you can test is ${formatPercent(MAX_MOVE_PERCENT)}.`;
}

export function formatFillKind(kind: Fill['kind']): string {
  return LABEL_BY_FILL_KIND[kind];
}

export function formatMoveTarget(target: MoveTarget): string {
  switch (target.kind) {
    case 'market':
      return target.marketName;
    case 'assetClass':
      return LABEL_BY_ASSET_CLASS[target.assetClass];
    case 'currency':
      return target.currency;
  }
}
