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

function formatMarkPrice({ kind, price, points }: AxisMark, valuation: PositionValuation): string {
  if (kind === 'now' || kind === 'stop' || kind === 'takeProfit') return formatPrice(price);
  if (kind !== 'coverEnd' && points === 0) return 'Reached';
  return formatTriggerPrice(price, valuation.price.value, valuation.terms.scalingFactor);
}

export function createMarkLabel(mark: AxisMark, valuation: PositionValuation): MarkLabel {
  const label = {
    ...mark,
    ...APPEARANCE_BY_KIND[mark.kind],
    priceText: formatMarkPrice(mark, valuation),
  };
  const isFallbackPrice = mark.kind === 'now' && valuation.price.source !== 'live';
  return isFallbackPrice ? { ...label, name: 'Price used' } : label;
}

export function formatAxisSummary(labels: readonly MarkLabel[]): string {
  const levels = labels.map(({ name, priceText }) => `${name} ${priceText}`);
  return `Prices from low to high: ${levels.join('; ')}`;
}
