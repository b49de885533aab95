import { indexBy } from '../collections';
import { createKnown, createUnknown, type Figure } from '../figure';
import { convertMoneyToNumber, getMinorUnits, type Money } from '../money';
import { findExit, type ProjectionOptions } from '../risk/deal-projection';
import { roundProjectedAmount } from '../risk/precision';
import type { ExitKind } from '../risk/projected-deal';
import type { ModelledPosition, ProjectionModel } from '../risk/projection-model';
import { isProgressReached } from './stress-path';

export type CoverByDealId = ReadonlyMap<string, Money>;

export interface StressedPosition {
  dealId: string;
  marketName: string;
  isMoved: boolean;
  /** Unknown for a position that the projection leaves out. */
  profitLossFromNow: Figure<Money>;
  /** For a position that is left out, this is its current profit or loss. */
  profitLossFromOpening: Figure<Money>;
  /** The loss from the opening level is more than the cover. False without cover. */
  isCoverExceeded: boolean;
  /** The exit that closes the position during the move. */
  exitKind: ExitKind | null;
}

export interface PositionOutcome {
  position: StressedPosition;
  /** The change from now in major units, by which positions are ranked. */
  change: number;
  /** The progress at which the position closes, or Infinity while it stays open. */
  exitStart: number;
}

function isCoverExceeded(profitLoss: Figure<Money>, cover: Money | undefined): boolean {
  if (!cover || !profitLoss.isKnown) return false;
  return -getMinorUnits(profitLoss.value) > getMinorUnits(cover);
}

/** False for a position that is known to be unchanged by the test and is within its cover. */
export function isAffected(position: StressedPosition): boolean {
  return position.isMoved || position.isCoverExceeded || !position.profitLossFromNow.isKnown;
}

/** Returns a function from progress along `move` to the outcome for one position. */
export function preparePositionOutcome(
  { projected, valuation }: ModelledPosition,
  move: number,
  options: ProjectionOptions,
  coverByDealId: CoverByDealId,
): (progress: number) => PositionOutcome {
  const { dealId, marketName, exposure, price } = projected;
  const { terms, profitLoss } = valuation;
  const currentProfitLoss = profitLoss.isKnown
    ? convertMoneyToNumber(profitLoss.value)
    : exposure * (1 - terms.level.toNumber() / price);
  const pendingExit = findExit(projected, move, options);
  const roundAmount = (amount: number) =>
    createKnown(roundProjectedAmount(amount, terms.accountCurrency));

  return (progress) => {
    const isClosed = pendingExit && isProgressReached(pendingExit.move / move, progress);
    const exit = isClosed ? pendingExit : null;
    const change = exit ? exposure * exit.move - exit.premium : exposure * move * progress;
    const profitLossFromOpening = roundAmount(currentProfitLoss + change);
    return {
      position: {
        dealId,
        marketName,
        isMoved: move * progress !== 0,
        profitLossFromNow: roundAmount(change),
        profitLossFromOpening,
        isCoverExceeded: isCoverExceeded(profitLossFromOpening, coverByDealId.get(dealId)),
        exitKind: exit?.kind ?? null,
      },
      change,
      exitStart: exit ? exit.move / move : Infinity,
    };
  };
}

/** IG can close a position that the projection leaves out, so it is flagged like any other. */
export function listLeftOutOutcomes(
  model: ProjectionModel,
  coverByDealId: CoverByDealId,
): PositionOutcome[] {
  const leftOutByDealId = indexBy(model.leftOut.positions.deals, ({ dealId }) => dealId);
  return model.valuation.positions.flatMap(({ position: { dealId }, profitLoss }) => {
    const leftOut = leftOutByDealId.get(dealId);
    if (!leftOut) return [];
    const position = {
      dealId,
      marketName: leftOut.marketName,
      isMoved: false,
      profitLossFromNow: createUnknown(leftOut.reason),
      profitLossFromOpening: profitLoss,
      isCoverExceeded: isCoverExceeded(profitLoss, coverByDealId.get(dealId)),
      exitKind: null,
    };
    return [{ position, change: 0, exitStart: Infinity }];
  });
}

/** Returns those open during a margin call and those past their cover, largest loss first. */
export function selectPositionsAtRisk(
  outcomes: readonly PositionOutcome[],
  marginCallStart: number | null,
): StressedPosition[] {
  const isOpenOnCall = (exitStart: number) =>
    marginCallStart !== null && !isProgressReached(exitStart, marginCallStart);
  return outcomes
    .filter(({ position, exitStart }) => position.isCoverExceeded || isOpenOnCall(exitStart))
    .sort((a, b) => a.change - b.change)
    .map(({ position }) => position);
}
