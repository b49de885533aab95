import {
  applyCoverEdits,
  removeCovers,
  revertCovers,
  type CoverRevision,
} from '../domain/cover/cover-edits';
import { convertMoneyToDecimal, type Money } from '../domain/money';
import { ProblemError } from '../domain/problem';
import type { AccountData } from '../domain/stored-data';
import { removeNotices } from '../domain/sync/notices';
import { applyRollChoice } from '../domain/sync/roll-covers';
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
  let revision: CoverRevision;
  await commitAccountData(app, accountKey, (data) => {
    const edited = update(data);
    revision = { before: data.covers, after: edited.covers };
    return edited;
  });
  return () =>
    commitAccountData(app, accountKey, (data) => {
      // An undo must not bring back a cover after "Erase all data".
      if (!data.snapshot) throw new ProblemError('disconnected');
      return revertCovers(data, revision, dealIds);
    });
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
  return commitSelectedAccount(app, (data) =>
    applyRollChoice(data, closedDealId, successorDealId, app.services.clock.getTime()),
  );
}

export function dismissNotices(app: AppStore, dealIds: readonly string[]): Promise<void> {
  return commitSelectedAccount(app, (data) => removeNotices(data, dealIds));
}
