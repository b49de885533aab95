import memoizeOne from 'memoize-one';
import { calculateAccountSummary, type AccountSummary } from '../domain/account-summary';
import { calculateAccountRisk } from '../domain/risk/account-risk';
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
  const calculateRiskOnce = memoizeOne(calculateAccountRisk);
  const calculateSummaryOnce = memoizeOne(calculateAccountSummary);

  function getValuation({ snapshot, typedPrices }: AccountData) {
    return snapshot && valueAccountOnce(snapshot, typedPrices, fxRates);
  }

  function getSummary(data: AccountData) {
    const valuation = getValuation(data);
    if (!valuation) return null;
    const risk = calculateRiskOnce(valuation, data.thresholds);
    return calculateSummaryOnce(valuation, risk, data.covers, data.fundingRates, data.plans);
  }

  return { getValuation, getSummary };
}
