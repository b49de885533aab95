import { dequal } from 'dequal';
import { upsertBy, indexBy } from '../collections';
import { getFundingRateKey, type FundingRate } from '../costs/funding-rate';
import type { Cover } from '../cover/cover';
import type { TypedPrice } from '../deal';
import type { Plan } from '../plan/plan';
import type { SavedScenario } from '../stress/scenario';
import { DEFAULT_SETTINGS, IG_THRESHOLDS } from '../settings';
import { getAccountData, type AccountData, type StoredData, type UserData } from '../stored-data';
import type { Backup } from './backup-schema';

export interface MergeRule<T> {
  getKey: (item: T) => string;
  /** Chooses the result for an item that is both stored and in the backup. */
  resolveConflict: (stored: T, backedUp: T) => T;
}

export const COVER_RULE: MergeRule<Cover> = {
  getKey: ({ dealId }) => dealId,
  // Whether the position is open is this phone's knowledge, so a backup never releases a cover.
  resolveConflict: (stored, { amount, updatedAt, position }) =>
    updatedAt > stored.updatedAt ? { ...stored, amount, updatedAt, position } : stored,
};

export const PLAN_RULE: MergeRule<Plan> = {
  getKey: ({ id }) => id,
  resolveConflict: (stored, backedUp) =>
    stored.status === 'open' && backedUp.status !== 'open' ? backedUp : stored,
};

export const FUNDING_RATE_RULE: MergeRule<FundingRate> = {
  getKey: getFundingRateKey,
  resolveConflict: (stored, backedUp) => {
    const isStoredEstimate = stored.source === 'pooledCharge';
    const isBackedUpEstimate = backedUp.source === 'pooledCharge';
    if (isStoredEstimate !== isBackedUpEstimate) return isStoredEstimate ? backedUp : stored;
    return backedUp.effectiveAt > stored.effectiveAt ? backedUp : stored;
  },
};

export const TYPED_PRICE_RULE: MergeRule<TypedPrice> = {
  getKey: ({ dealId }) => dealId,
  resolveConflict: (stored, backedUp) =>
    backedUp.recordedAt > stored.recordedAt ? backedUp : stored,
};

export const SCENARIO_RULE: MergeRule<SavedScenario> = {
  getKey: ({ id }) => id,
  resolveConflict: (stored) => stored,
};

function mergeItems<T>(storedItems: T[], backedUpItems: T[], rule: MergeRule<T>): T[] {
  const storedByKey = indexBy(storedItems, rule.getKey);
  const updates = backedUpItems.map((backedUp) => {
    const stored = storedByKey.get(rule.getKey(backedUp));
    return stored ? rule.resolveConflict(stored, backedUp) : backedUp;
  });
  return upsertBy(storedItems, updates, rule.getKey);
}

/** Preferences have no timestamp, so a backup replaces only those still at `defaultValue`. */
function mergePreference<T>(stored: T, backedUp: T, defaultValue: T): T {
  return dequal(stored, defaultValue) ? backedUp : stored;
}

function mergeAccountData(stored: AccountData, backedUp: UserData): AccountData {
  const plans = mergeItems(stored.plans, backedUp.plans, PLAN_RULE);
  return {
    ...stored,
    covers: mergeItems(stored.covers, backedUp.covers, COVER_RULE),
    plans: plans.sort((first, second) => first.createdAt - second.createdAt),
    fundingRates: mergeItems(stored.fundingRates, backedUp.fundingRates, FUNDING_RATE_RULE),
    typedPrices: mergeItems(stored.typedPrices, backedUp.typedPrices, TYPED_PRICE_RULE),
    thresholds: mergePreference(stored.thresholds, backedUp.thresholds, IG_THRESHOLDS),
  };
}

/** Merges `backup` into `data`. It deletes nothing, and repeating it changes nothing. */
export function applyRestore(data: StoredData, backup: Backup): StoredData {
  const accounts = { ...data.accounts };
  for (const backedUp of backup.accounts) {
    const { accountKey } = backedUp;
    accounts[accountKey] = mergeAccountData(getAccountData(data, accountKey), backedUp);
  }
  return {
    ...data,
    settings: mergePreference(data.settings, backup.settings, DEFAULT_SETTINGS),
    scenarios: mergeItems(data.scenarios, backup.scenarios, SCENARIO_RULE),
    accounts,
  };
}
