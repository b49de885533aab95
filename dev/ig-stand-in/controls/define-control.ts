import * as v from 'valibot';
import type { Environment } from '../../../src/domain/account';
import { type AccountState, ENVIRONMENTS, type StandInState } from '../state';
import { listMarkets } from '../wire-rows';

export const PositiveSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));
export const AmountSchema = v.pipe(v.number(), v.finite());
export const DirectionSchema = v.picklist(['BUY', 'SELL']);

/** A control without `environment` applies to both. */
export const ENVIRONMENT_ENTRIES = { environment: v.optional(v.picklist(ENVIRONMENTS)) };
/** A control without `accountId` applies to the first account that it matches. */
export const ACCOUNT_ENTRIES = { ...ENVIRONMENT_ENTRIES, accountId: v.optional(v.string()) };

interface Target {
  environment?: Environment;
  accountId?: string;
}

/** The argument can be omitted when all of its properties are optional. */
type ControlArguments<Input> = object extends Input ? [input?: Input] : [input: Input];

/** Creates a synchronous method that validates its input, for both Jest and HTTP callers. */
export function defineControl<Entries extends v.ObjectEntries, Result>(
  entries: Entries,
  execute: (input: v.InferOutput<v.StrictObjectSchema<Entries, undefined>>) => Result,
) {
  const schema = v.strictObject(entries);
  return (...[input]: ControlArguments<v.InferInput<typeof schema>>) => {
    const result = v.safeParse(schema, input ?? {});
    if (!result.success) throw new Error(v.summarize(result.issues));
    return execute(result.output);
  };
}

export const selectEnvironments = (state: StandInState, { environment }: Target) =>
  (environment ? [environment] : ENVIRONMENTS).map((name) => state.environments[name]);

/** Returns the first match in each selected environment, and throws when there is none. */
export function selectMatches<Match>(
  state: StandInState,
  target: Target,
  description: string,
  findMatch: (account: AccountState) => Match | undefined,
) {
  const matches = selectEnvironments(state, target).flatMap(({ accounts }) =>
    accounts
      .filter(({ account }) => !target.accountId || account.accountId === target.accountId)
      .flatMap((account) => {
        const match = findMatch(account);
        return match === undefined ? [] : [{ account, match }];
      })
      .slice(0, 1),
  );
  if (matches.length === 0) throw new Error(`No selected account matches ${description}`);
  return matches;
}

export const selectAccounts = (state: StandInState, target: Target) =>
  selectMatches(state, target, `accountId "${target.accountId}"`, () => true).map(
    ({ account }) => account,
  );

export const selectMarkets = (state: StandInState, target: Target & { epic: string }) =>
  selectMatches(state, target, `epic "${target.epic}"`, (account) =>
    listMarkets(account).find(({ epic }) => epic === target.epic),
  );

export function createDealId(state: StandInState) {
  state.createdDealCount += 1;
  return `DEAL${state.createdDealCount}`;
}
