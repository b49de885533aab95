import {
  isApproximateDistance,
  isApproximateDistanceWithOrders,
  type AccountRisk,
} from '../domain/risk/account-risk';
import { getDistancePercent, isShorterDistance } from '../domain/risk/distance';
import type { LeftOutDeals } from '../domain/risk/projection-model';
import { formatAccountDistance, formatDistancePercent } from './distance-text';
import { ESTIMATE_NOTE } from './estimate';
import { formatCount, formatNameList } from './text';

interface DistanceNote {
  text: string;
  /** The real distance may be shorter than the one shown. */
  isWarning: boolean;
}

/** Reads both whole-account distances as one sentence. */
export function formatSpokenDistances(risk: AccountRisk): string {
  return (['marginCall', 'closeOut'] as const)
    .map((name) => formatAccountDistance(risk.distances[name], name, isApproximateDistance(risk)))
    .map(({ figure, caption }) => `${figure} ${caption}`)
    .join(', ');
}

function formatLeftOutDeals({ deals, unreadableCount, totalCount }: LeftOutDeals, noun: string) {
  const names = formatNameList(deals.map(({ marketName }) => marketName));
  return unreadableCount > 0
    ? formatCount(totalCount, noun)
    : `${formatCount(totalCount, noun)} (${names})`;
}

function formatOrderDistance(risk: AccountRisk): string | null {
  if (risk.distances.marginCall.kind === 'noMargin' && risk.model.valuation.orders.length > 0) {
    return 'Your pending orders will need margin when they open. The stress test includes them.';
  }
  // On a margin call, orders can still shorten the distance to close-out.
  const name = risk.state === 'fine' ? 'marginCall' : 'closeOut';
  const percent = getDistancePercent(risk.distancesWithOrders[name]);
  if (
    percent === null ||
    !isShorterDistance(risk.distancesWithOrders[name], risk.distances[name])
  ) {
    return null;
  }
  const figure = formatDistancePercent(percent, isApproximateDistanceWithOrders(risk));
  return `${figure} to ${name === 'marginCall' ? 'a margin call' : 'close-out'} if your pending orders open.`;
}

/** Returns the qualifications of the whole-account distances, the most serious first. */
export function formatDistanceNotes(risk: AccountRisk): DistanceNote[] {
  const { positions, orders } = risk.leftOut;
  const notes: DistanceNote[] = [];
  if (positions.totalCount > 0) {
    const deals = formatLeftOutDeals(positions, 'position');
    const text =
      risk.distances.marginCall.kind === 'unknown'
        ? `The app can’t measure ${deals}. Watch your margin level instead.`
        : `Leaves out ${deals}, so a margin call may be nearer.`;
    notes.push({ text, isWarning: true });
  }
  if (risk.isEstimate) {
    notes.push({ text: ESTIMATE_NOTE, isWarning: true });
  }
  const orderText = formatOrderDistance(risk);
  if (orderText) notes.push({ text: orderText, isWarning: false });
  if (orders.totalCount > 0) {
    const text = `The effect of ${formatLeftOutDeals(orders, 'pending order')} is unknown.`;
    notes.push({ text, isWarning: false });
  }
  return notes;
}
