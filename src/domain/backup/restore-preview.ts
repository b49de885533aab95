import { dequal } from 'dequal';
import type { AccountKey } from '../account';
import { indexBy } from '../collections';
import type { DecimalString } from '../decimal';
import type { Settings, Thresholds } from '../settings';
import { getAccountData, type StoredData, type UserData } from '../stored-data';
import type { Backup } from './backup-schema';
import {
  applyRestore,
  COVER_RULE,
  FUNDING_RATE_RULE,
  PLAN_RULE,
  SCENARIO_RULE,
  TYPED_PRICE_RULE,
  type MergeRule,
} from './restore';

export interface RestoreCounts {
  addedCount: number;
  changedCount: number;
  /** Stored items that stay as they are, whether or not the backup holds them. */
  keptCount: number;
}

export interface ValueChange<T> {
  before: T;
  after: T;
}

/** Amounts are in the account currency. */
export interface CoverChange {
  dealId: string;
  marketName: string;
  /** Null for a cover that the restore adds. */
  before: DecimalString | null;
  after: DecimalString;
  /** True if the position has closed, so that the cover sets nothing aside. */
  isReleased: boolean;
}

export interface AccountRestorePreview {
  accountKey: AccountKey;
  covers: RestoreCounts;
  plans: RestoreCounts;
  fundingRates: RestoreCounts;
  typedPrices: RestoreCounts;
  coverChanges: CoverChange[];
  thresholdsChange: ValueChange<Thresholds> | null;
}

export interface RestorePreview {
  hasChanges: boolean;
  /** One entry per account in the backup. */
  accounts: AccountRestorePreview[];
  scenarios: RestoreCounts;
  settingsChange: ValueChange<Settings> | null;
}

function countChanges<T>(before: T[], after: T[], { getKey }: MergeRule<T>): RestoreCounts {
  const afterByKey = indexBy(after, getKey);
  const keptCount = before.filter((item) => dequal(item, afterByKey.get(getKey(item)))).length;
  return {
    addedCount: after.length - before.length,
    changedCount: before.length - keptCount,
    keptCount,
  };
}

function findValueChange<T>(before: T, after: T): ValueChange<T> | null {
  return dequal(before, after) ? null : { before, after };
}

function findCoverChanges(before: UserData, after: UserData): CoverChange[] {
  const beforeByDealId = indexBy(before.covers, COVER_RULE.getKey);
  return after.covers
    .map(({ dealId, position, amount, releasedAt }) => ({
      dealId,
      marketName: position.name,
      before: beforeByDealId.get(dealId)?.amount ?? null,
      after: amount,
      isReleased: releasedAt !== null,
    }))
    .filter((change) => change.before !== change.after);
}

/** Describes the result of `applyRestore` itself, so the two cannot disagree. */
export function previewRestore(data: StoredData, backup: Backup): RestorePreview {
  const restored = applyRestore(data, backup);
  const accounts = backup.accounts.map(({ accountKey }) => {
    const before = getAccountData(data, accountKey);
    const after = getAccountData(restored, accountKey);
    return {
      accountKey,
      covers: countChanges(before.covers, after.covers, COVER_RULE),
      plans: countChanges(before.plans, after.plans, PLAN_RULE),
      fundingRates: countChanges(before.fundingRates, after.fundingRates, FUNDING_RATE_RULE),
      typedPrices: countChanges(before.typedPrices, after.typedPrices, TYPED_PRICE_RULE),
      coverChanges: findCoverChanges(before, after),
      thresholdsChange: findValueChange(before.thresholds, after.thresholds),
    };
  });
  const scenarios = countChanges(data.scenarios, restored.scenarios, SCENARIO_RULE);
  const settingsChange = findValueChange(data.settings, restored.settings);
  const hasAccountChanges = accounts.some(
    ({ accountKey }) =>
      !dequal(getAccountData(data, accountKey), getAccountData(restored, accountKey)),
  );
  const hasChanges = hasAccountChanges || scenarios.addedCount > 0 || settingsChange !== null;
  return { hasChanges, accounts, scenarios, settingsChange };
}
