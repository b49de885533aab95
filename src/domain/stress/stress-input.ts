import type { AccountSummary } from '../account-summary';
import type { ProjectionOptions } from '../risk/deal-projection';
import type { StressInput } from './stress-test';

export function createStressInput(
  { risk, positions }: AccountSummary,
  options: ProjectionOptions,
): StressInput {
  const coverEntries = positions.flatMap(({ dealId, cover }) =>
    cover ? [[dealId, cover.amount] as const] : [],
  );
  const { model, thresholds } = risk;
  return { model, thresholds, coverByDealId: new Map(coverEntries), options };
}
