import { useState } from 'react';
import { calculateMovedPrice } from '../../../domain/risk/move';
import type { ProjectedMarket } from '../../../domain/risk/projection-model';
import { formatPrice, formatTriggerPrice } from '../../../format/prices';
import { formatCount } from '../../../format/text';
import { Card } from '../../components/Card';
import { OptionSheet } from '../../components/OptionSheet';

interface MarketChooserProps {
  market: ProjectedMarket;
  markets: readonly ProjectedMarket[];
  movePercent: number;
  onSelectMarketKey: (marketKey: string) => void;
}

function createOption({ key, instrument, positions, orders }: ProjectedMarket) {
  const counts = [
    positions.length > 0 && formatCount(positions.length, 'position'),
    orders.length > 0 && formatCount(orders.length, 'order'),
  ];
  return { key, label: instrument.name, detail: counts.filter(Boolean).join(' · ') };
}

export function MarketChooser({
  market,
  markets,
  movePercent,
  onSelectMarketKey,
}: MarketChooserProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { instrument, price } = market;
  const movedPrice = calculateMovedPrice(market, movePercent);
  const movedPriceText = formatTriggerPrice(movedPrice, price, instrument.scalingFactor);
  return (
    <>
      <Card
        label={instrument.name}
        detail={`Price ${formatPrice(price)} → ${movedPriceText}`}
        actionLabel="Change"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Market to move"
          options={markets.map(createOption)}
          selectedKey={market.key}
          onSelect={({ key }) => onSelectMarketKey(key)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
