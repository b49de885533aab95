import { assessAccount } from '../../src/domain/account-assessment';
import { calculateAccountSummary } from '../../src/domain/account-summary';
import { IG_THRESHOLDS } from '../../src/domain/settings';
import { buildCover, buildValuation } from './domain';

/** Accepts `covers`, which maps a deal id to an amount, beside the fields of a snapshot. */
export function buildSummary({ covers = {}, ...snapshotOverrides } = {}) {
  const valuation = buildValuation(snapshotOverrides);
  return calculateAccountSummary(
    assessAccount(valuation, IG_THRESHOLDS, []),
    Object.entries(covers).map(([dealId, amount]) => buildCover({ dealId, amount })),
    [],
  );
}
