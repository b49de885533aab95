import memoizeOne from 'memoize-one';
import { assessAccount } from '../domain/account-assessment';
import { calculateAccountSummary, type AccountSummary } from '../domain/account-summary';
import type { AccountData } from '../domain/stored-data';
import { valueAccount, type AccountValuation } from '../domain/valuation/account-valuation';
import type { FxRates } from '../domain/valuation/exchange-rate';

export interface SummaryCache {
  getValuation(data: AccountData): AccountValuation | null;
  getSummary(data: AccountData): AccountSummary | null;
}

/** Recalculates only the stages whose inputs changed, so a cover edit solves no distances. */
export function createSummaryCache(fxRates: FxRates): SummaryCache {
  const valueAccountOnce = memoizeOne(valueAccount);
  const assessAccountOnce = memoizeOne(assessAccount);
  const calculateSummaryOnce = memoizeOne(calculateAccountSummary);

  function getValuation({ snapshot, typedPrices }: AccountData) {
    return snapshot && valueAccountOnce(snapshot, typedPrices, fxRates);
  }

  function getSummary(data: AccountData) {
    const valuation = getValuation(data);
    if (!valuation) return null;
    const assessment = assessAccountOnce(valuation, data.thresholds, data.fundingRates);
    return calculateSummaryOnce(assessment, data.covers, data.plans);
  }

  return { getValuation, getSummary };
}
