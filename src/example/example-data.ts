import { createAccountKey } from '../domain/account';
import { applyCoverEdits } from '../domain/cover/cover-edits';
import type { PlanDraft } from '../domain/plan/market-options';
import type { Plan } from '../domain/plan/plan';
import { EMPTY_ACCOUNT_DATA, EMPTY_STORED_DATA, type StoredData } from '../domain/stored-data';
import type { Timestamp } from '../domain/time';
import { EXAMPLE_OPENED_AT, EXAMPLE_SNAPSHOT } from './example-account';
import { EXAMPLE_MARKETS } from './example-markets';

const COVERS = [
  { dealId: 'POSITION1', amount: '4000' },
  { dealId: 'POSITION2', amount: '3400' },
  { dealId: 'POSITION3', amount: '1550' },
  { dealId: 'POSITION4', amount: '1730' },
  { dealId: 'POSITION5', amount: '1550' },
  { dealId: 'POSITION7', amount: '400' },
];

const MATCHED_PLAN: Plan = {
  id: 'PLAN1',
  epic: EXAMPLE_MARKETS.apple.details.instrument.epic,
  marketName: EXAMPLE_MARKETS.apple.details.instrument.name,
  expiry: 'DFB',
  direction: 'buy',
  amount: '1730',
  size: '0.1',
  sizeStep: '0.01',
  sizeUnit: 'amount',
  currency: 'GBP',
  existingDealIds: [],
  createdAt: EXAMPLE_OPENED_AT,
  status: 'matched',
  matchedDealId: 'POSITION4',
};

export const EXAMPLE_PLAN_DRAFT: PlanDraft = {
  market: EXAMPLE_MARKETS.gold.details.instrument,
  amountText: '1,000',
};

export function createExampleData(now: Timestamp): StoredData {
  const { account } = EXAMPLE_SNAPSHOT;
  const accountData = {
    ...EMPTY_ACCOUNT_DATA,
    snapshot: EXAMPLE_SNAPSHOT,
    syncedAt: now,
    plans: [MATCHED_PLAN],
  };
  return {
    ...EMPTY_STORED_DATA,
    hasSeenWelcome: true,
    connection: { environment: 'live', accounts: [account], selectedAccountId: account.accountId },
    accounts: {
      [createAccountKey('live', account.accountId)]: applyCoverEdits(accountData, COVERS, now),
    },
  };
}
