import { useMemo, useState } from 'react';
import { listStressMarkets } from '../../../domain/stress/market-stress';
import type { ProjectionModel } from '../../../domain/risk/projection-model';

/** Starts at the market of `dealId`, else at the largest. `market` is undefined without markets. */
export function useStressMarket(model: ProjectionModel, dealId: string | undefined) {
  const markets = useMemo(() => listStressMarkets(model), [model]);
  // The key is stored, so that a sync that reorders `markets` does not change the selection.
  const [marketKey, selectMarketKey] = useState(() => {
    const position = model.positions.find(({ projected }) => projected.dealId === dealId);
    return (position?.market ?? markets[0])?.key;
  });
  const market = markets.find(({ key }) => key === marketKey) ?? markets[0];
  return { markets, market, selectMarketKey };
}
