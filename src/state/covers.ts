import { applyCoverEdits, removeCovers, revertCovers } from '../domain/cover/cover-edits';
import { convertMoneyToDecimal, type Money } from '../domain/money';
import { EMPTY_ACCOUNT_DATA, type AccountData } from '../domain/stored-data';
import { removeNotices } from '../domain/sync/notices';
import { carryCover, declineRoll } from '../domain/sync/roll-covers';
import {
  commitAccountData,
  commitSelectedAccount,
  requireAccountKey,
  type AppStore,
} from './app-store';

export type Undo = () => Promise<void>;

async function commitCoversWithUndo(
  app: AppStore,
  dealIds: readonly string[],
  update: (data: AccountData) => AccountData,
): Promise<Undo> {
  const accountKey = requireAccountKey(app);
  let previous = EMPTY_ACCOUNT_DATA;
  await commitAccountData(app, accountKey, (data) => {
    previous = data;
    return update(data);
  });
  return () => commitAccountData(app, accountKey, (data) => revertCovers(data, previous, dealIds));
}

/** Saves all of `covers` or none of them. */
export function saveCovers(
  app: AppStore,
  covers: readonly { dealId: string; amount: Money }[],
): Promise<Undo> {
  const edits = covers.map(({ dealId, amount }) => ({
    dealId,
    amount: convertMoneyToDecimal(amount).toString(),
  }));
  return commitCoversWithUndo(
    app,
    edits.map((edit) => edit.dealId),
    (data) => applyCoverEdits(data, edits, app.services.clock.getTime()),
  );
}

export function removeCover(app: AppStore, dealId: string): Promise<Undo> {
  return commitCoversWithUndo(app, [dealId], (data) => removeCovers(data, [dealId]));
}

/** Moves the cover of `closedDealId` to `successorDealId`, or releases it if that is null. */
export function resolveRoll(
  app: AppStore,
  closedDealId: string,
  successorDealId: string | null,
): Promise<void> {
  return commitSelectedAccount(app, (data) => {
    const cover = data.covers.find(({ dealId }) => dealId === closedDealId);
    if (!cover || cover.releasedAt === null) return data;
    return successorDealId === null
      ? declineRoll(data, cover)
      : carryCover(data, cover, successorDealId, app.services.clock.getTime());
  });
}

export function dismissNotices(app: AppStore, dealIds: readonly string[]): Promise<void> {
  return commitSelectedAccount(app, (data) => removeNotices(data, dealIds));
}
