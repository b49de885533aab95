import type { AccountSummary } from '../domain/account-summary';
import {
  ACCOUNT_SCALE_PERCENT,
  calculateBarSegments,
  calculateScaleFraction,
} from '../domain/distance-scale';
import { isApproximateDistance, type AccountRisk } from '../domain/risk/account-risk';
import { getDistancePercent } from '../domain/risk/distance';
import type { WidgetRisk } from '../domain/widget-snapshot';
import { formatDistancePercent } from './distance-text';
import { formatCount } from './text';

type Headline = Pick<WidgetRisk, 'tone' | 'distanceLabel' | 'distanceText' | 'gaugeText'> & {
  /** Follows "Account: ". */
  phrase: string;
  sentence: string;
};

function createStatusHeadline(tone: WidgetRisk['tone'], text: string, gaugeText: string): Headline {
  return {
    tone,
    distanceLabel: 'Your account',
    distanceText: text,
    gaugeText,
    phrase: text.toLowerCase(),
    sentence: `Your account: ${text.toLowerCase()}.`,
  };
}

function createHeadline(risk: AccountRisk): Headline {
  const { state, distances, positions, leftOut } = risk;
  if (state === 'closeOut') return createStatusHeadline('loss', 'At close-out', 'Close-out');
  if (state === 'marginCall') return createStatusHeadline('warning', 'Margin call', 'Call');

  const leftOutCount = leftOut.positions.totalCount;
  if (positions.length === 0 && leftOutCount === 0) {
    return createStatusHeadline('text', 'No positions', '–');
  }
  if (distances.marginCall.kind === 'noMargin') {
    return createStatusHeadline('text', 'No margin used', '–');
  }
  const percent = getDistancePercent(distances.marginCall);
  if (percent === null) return createStatusHeadline('warning', 'Risk unknown', '?');

  const isPartial = leftOutCount > 0;
  const distanceText = formatDistancePercent(percent, isApproximateDistance(risk));
  const leftOutText = isPartial ? `, ${leftOutCount} left out` : '';
  const leftOutSentence = isPartial
    ? ` This leaves out ${formatCount(leftOutCount, 'position')}.`
    : '';
  return {
    tone: 'text',
    distanceLabel: isPartial ? `To margin call${leftOutText}` : 'All markets, to margin call',
    distanceText,
    gaugeText: distanceText,
    phrase: `${distanceText} to call${leftOutText}`,
    sentence: `If all markets go against you, a margin call is ${distanceText} away.${leftOutSentence}`,
  };
}

function describeClosestPosition({ risk, positionByDealId }: AccountSummary) {
  const position = risk.closestPosition && positionByDealId.get(risk.closestPosition.dealId);
  const percent = position ? getDistancePercent(position.risk.closeOut) : null;
  // At close-out every position's distance is 0, so none is closer than another.
  if (!position || percent === null || risk.state === 'closeOut') {
    return { closestName: '', closestText: '' };
  }
  return {
    closestName: `${position.valuation.position.instrument.name} alone`,
    closestText: `${formatDistancePercent(percent, position.risk.isEstimate)} to close-out`,
  };
}

function calculateGraphics({ distances, positions }: AccountRisk) {
  const marginCallPercent = getDistancePercent(distances.marginCall);
  if (marginCallPercent === null || positions.length === 0) {
    return { gaugeFraction: 0, barSegments: [] };
  }
  // An unknown close-out distance draws the margin-call zone to the end of the bar.
  const closeOutPercent = getDistancePercent(distances.closeOut) ?? Infinity;
  return {
    gaugeFraction: calculateScaleFraction(marginCallPercent, ACCOUNT_SCALE_PERCENT),
    barSegments: calculateBarSegments(marginCallPercent, closeOutPercent, ACCOUNT_SCALE_PERCENT),
  };
}

export function buildWidgetRisk(summary: AccountSummary, isDemo: boolean): WidgetRisk {
  const { phrase, sentence, ...headline } = createHeadline(summary.risk);
  const inlineText = isDemo ? `Demo: ${phrase}` : phrase.charAt(0).toUpperCase() + phrase.slice(1);
  // "Account" would overstate the scope of a distance that leaves a position out.
  const hasAccountPrefix = !isDemo && summary.risk.leftOut.positions.totalCount === 0;
  const closest = describeClosestPosition(summary);
  const sentences = [
    isDemo ? 'Demo account.' : '',
    sentence,
    closest.closestName === '' ? '' : `${closest.closestName}: ${closest.closestText}.`,
  ];
  return {
    ...headline,
    ...closest,
    ...calculateGraphics(summary.risk),
    isDemo,
    accountText: hasAccountPrefix ? `Account: ${phrase}` : inlineText,
    inlineText,
    spokenText: sentences.filter(Boolean).join(' '),
  };
}
