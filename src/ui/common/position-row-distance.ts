import { ROW_SCALE_PERCENT } from '../../domain/distance-scale';
import { getDistancePercent, type Distance } from '../../domain/risk/distance';
import type { PositionRisk } from '../../domain/risk/position-risk';
import { formatDistancePercent } from '../../format/distance-text';
import { formatDistance } from '../../format/ratios';
import { formatUnknownReason } from '../../format/sources';

export interface RowDistance {
  /** Replaces the bar when neither threshold is known to lie on its scale. */
  caption: string | null;
  marginCallFraction: number;
  closeOutFraction: number;
  badgeLabel: string;
  badgeStatus: 'neutral' | 'muted' | 'warning' | 'danger';
  spokenDistance: string;
}

type CloseOutText = Pick<RowDistance, 'badgeLabel' | 'badgeStatus'> & { sentence: string };

/** Fractions are rounded down to this many steps, so that an invisible change renders nothing. */
const BAR_STEP_COUNT = 1000;

function calculateBarFraction(distance: Distance): number {
  const percent = getDistancePercent(distance) ?? Infinity;
  if (percent > ROW_SCALE_PERCENT) return Infinity;
  return Math.floor((percent * BAR_STEP_COUNT) / ROW_SCALE_PERCENT) / BAR_STEP_COUNT;
}

function describeCloseOut(risk: PositionRisk, nearCloseOutPercent: number): CloseOutText {
  const { closeOut } = risk;
  const distant = {
    badgeLabel: formatDistancePercent(Infinity, risk.isEstimate),
    badgeStatus: 'muted',
  } as const;
  switch (closeOut.kind) {
    case 'unknown': {
      const sentence = formatUnknownReason(closeOut.reason);
      return { badgeLabel: 'Unknown', badgeStatus: 'warning', sentence };
    }
    case 'noMargin':
      return { badgeLabel: 'No distance', badgeStatus: 'muted', sentence: 'No margin in use' };
    case 'atThreshold':
      return { badgeLabel: 'At close-out', badgeStatus: 'danger', sentence: 'At close-out now' };
    case 'unreachable':
      return { ...distant, sentence: 'Alone, it can’t close you out' };
    case 'reachable': {
      if (closeOut.percent > ROW_SCALE_PERCENT) {
        return { ...distant, sentence: 'Alone, it would have to more than double' };
      }
      const distance = formatDistance(closeOut.percent);
      return {
        badgeLabel: `${formatDistancePercent(closeOut.percent, risk.isEstimate)} away`,
        badgeStatus: closeOut.percent < nearCloseOutPercent ? 'danger' : 'neutral',
        sentence: `Close-out after a ${distance} ${closeOut.direction} in this market alone`,
      };
    }
  }
}

function formatMarginCallSentence({ marginCall, closeOut }: PositionRisk): string | null {
  if (marginCall.kind === 'reachable' && marginCall.percent <= ROW_SCALE_PERCENT) {
    return `margin call after a ${formatDistance(marginCall.percent)} ${marginCall.direction}`;
  }
  const isOnCall = marginCall.kind === 'atThreshold' && closeOut.kind !== 'atThreshold';
  return isOnCall ? 'on margin call now' : null;
}

export function describeRowDistance(risk: PositionRisk, nearCloseOutPercent: number): RowDistance {
  const { badgeLabel, badgeStatus, sentence } = describeCloseOut(risk, nearCloseOutPercent);
  const marginCallFraction = calculateBarFraction(risk.marginCall);
  const isOnCall = risk.marginCall.kind === 'atThreshold';
  const spokenParts = [
    risk.closeOut.kind === 'unknown' && 'Distance unknown',
    sentence,
    formatMarginCallSentence(risk),
  ];
  return {
    caption: Number.isFinite(marginCallFraction) ? null : sentence,
    marginCallFraction,
    closeOutFraction: calculateBarFraction(risk.closeOut),
    badgeLabel,
    badgeStatus: isOnCall && badgeStatus !== 'danger' ? 'warning' : badgeStatus,
    spokenDistance: spokenParts.filter(Boolean).join(', '),
  };
}
