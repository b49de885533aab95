import type { PositionSummary } from '../../../../domain/account-summary';
import type { PriceLevelKind } from '../../../../domain/risk/price-axis';
import type { AxisMark } from '../../../../domain/risk/price-axis-scale';
import type { PositionValuation } from '../../../../domain/valuation/position-valuation';
import { formatPrice, formatTriggerPrice } from '../../../../format/prices';
import type { Tone } from '../../../../theme/colors';

export type AxisSide = 'above' | 'below';

export interface MarkLabel extends AxisMark {
  name: string;
  priceText: string;
  tone: Tone;
  side: AxisSide;
}

const APPEARANCE_BY_KIND: Record<PriceLevelKind, Pick<MarkLabel, 'name' | 'tone' | 'side'>> = {
  closeOut: { name: 'Close-out', tone: 'loss', side: 'below' },
  marginCall: { name: 'Margin call', tone: 'warning', side: 'above' },
  coverEnd: { name: 'Cover ends', tone: 'text', side: 'above' },
  stop: { name: 'Stop', tone: 'text', side: 'below' },
  now: { name: 'Now', tone: 'text', side: 'above' },
  takeProfit: { name: 'Take profit', tone: 'gain', side: 'below' },
};

const isThreshold = ({ kind }: AxisMark) => kind === 'closeOut' || kind === 'marginCall';

function formatMarkPrice(mark: AxisMark, { price, terms }: PositionValuation): string {
  const isCalculated = isThreshold(mark) || mark.kind === 'coverEnd';
  return isCalculated
    ? formatTriggerPrice(mark.price, price.value, terms.scalingFactor)
    : formatPrice(mark.price);
}

function getNowAppearance({ valuation, risk }: PositionSummary): Partial<MarkLabel> {
  if (risk.closeOut.kind === 'atThreshold') return { name: 'At close-out', tone: 'loss' };
  if (risk.marginCall.kind === 'atThreshold') return { name: 'On call now', tone: 'warning' };
  return valuation.price.source === 'live' ? {} : { name: 'Price used' };
}

/** A threshold that is already reached has no label of its own: it renames the current price. */
export function createMarkLabels(
  marks: readonly AxisMark[],
  position: PositionSummary,
): MarkLabel[] {
  return marks
    .filter((mark) => !isThreshold(mark) || mark.points !== 0)
    .map((mark) => ({
      ...mark,
      ...APPEARANCE_BY_KIND[mark.kind],
      ...(mark.kind === 'now' && getNowAppearance(position)),
      priceText: formatMarkPrice(mark, position.valuation),
    }));
}

export function formatAxisSummary(labels: readonly MarkLabel[]): string {
  const levels = labels.map(({ name, priceText }) => `${name} ${priceText}`);
  return `Prices from low to high: ${levels.join('; ')}`;
}
