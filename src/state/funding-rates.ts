import { upsertBy } from '../domain/collections';
import { getFundingRateKey, type FundingRate } from '../domain/costs/funding-rate';
import { createUserFundingRate } from '../domain/costs/funding-rate-entry';
import { commitSelectedAccount, type AppStore } from './app-store';

export function saveFundingRates(
  app: AppStore,
  entries: readonly Pick<FundingRate, 'epic' | 'direction' | 'ratePercent'>[],
): Promise<void> {
  const effectiveAt = app.services.clock.getTime();
  const rates = entries.map((entry) => createUserFundingRate(entry, effectiveAt));
  return commitSelectedAccount(app, (data) => ({
    ...data,
    fundingRates: upsertBy(data.fundingRates, rates, getFundingRateKey),
  }));
}
