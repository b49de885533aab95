import type { Money } from '../money';
import type { Thresholds } from '../settings';
import type { Fill, ProjectionOptions } from '../risk/deal-projection';
import { convertPercentToMove } from '../risk/move';
import { removeFloatError, roundProjectedAmount } from '../risk/precision';
import {
  calculateMarginLevelPercent,
  projectMoves,
  type EquityAndMargin,
} from '../risk/projection';
import type { ProjectedMarket, ProjectionModel } from '../risk/projection-model';
import { createDeposit } from '../risk/remedy';
import {
  createStressPath,
  evaluateStressPath,
  isProgressReached,
  type StressPath,
  type WorstPoint,
} from './stress-path';
import {
  listLeftOutOutcomes,
  preparePositionOutcome,
  selectPositionsAtRisk,
  type CoverByDealId,
  type PositionOutcome,
  type StressedPosition,
} from './stressed-position';
import { convertPercentToFraction, type MarginState } from '../risk/thresholds';

export const DEFAULT_STRESS_OPTIONS: ProjectionOptions = {
  shouldFillOrders: true,
  shouldFillStops: false,
};

/** A margin level below this multiple of the margin-call level is near it. */
const NEAR_MARGIN_CALL_FACTOR = 1.1;

export interface StressInput {
  model: ProjectionModel;
  thresholds: Thresholds;
  coverByDealId: CoverByDealId;
  options: ProjectionOptions;
}

export interface StressResult {
  equity: Money;
  margin: Money;
  /** `equity` and `margin` before rounding. */
  unrounded: EquityAndMargin;
  /** Null when no margin is in use. */
  marginLevelPercent: number | null;
  lowestMarginLevelPercent: number | null;
  /** Taken from the lowest level on the way, because an exit can hide an earlier margin call. */
  state: MarginState;
  /** The state at the end of the move, which is never worse than `state`. */
  finalState: MarginState;
  /** `state` is `fine`, but the lowest level is only just above the margin-call level. */
  isNearMarginCall: boolean;
  /** The deposit that holds the margin-call level all the way. Null while `state` is `fine`. */
  depositNeeded: Money | null;
  /** Largest loss from now first. */
  positionsAtRisk: StressedPosition[];
  /** In the order in which they happen. */
  fills: Fill[];
  unmovedMarkets: ProjectedMarket[];
  leftOut: ProjectionModel['leftOut'];
  /** The left-out orders that could have opened: 0 unless `shouldFillOrders`. */
  ignoredOrderCount: number;
  isEstimate: boolean;
}

/** Everything that does not depend on progress, so that `evaluateStress` is cheap. */
export interface PreparedStress {
  input: StressInput;
  path: StressPath;
  fills: { start: number; fill: Fill }[];
  movedOutcomeGetters: ((progress: number) => PositionOutcome)[];
  unmovedOutcomes: PositionOutcome[];
  unmovedMarkets: ProjectedMarket[];
}

/** `getMove` returns a market's move as a fraction, and 0 for a market that stays unmoved. */
export function prepareStress(
  input: StressInput,
  getMove: (market: ProjectedMarket) => number,
): PreparedStress {
  const { model, thresholds, coverByDealId, options } = input;
  const moves = [...model.marketByKey.values()].map((market) => ({
    market,
    move: getMove(market),
  }));
  const path = projectMoves(moves, options);
  const threshold = convertPercentToFraction(thresholds.marginCallPercent);
  const positions = model.positions.map((position) => {
    const move = getMove(position.market);
    return { move, getOutcome: preparePositionOutcome(position, move, options, coverByDealId) };
  });
  return {
    input,
    path: createStressPath(model.current, path, threshold),
    fills: path.flatMap(({ start, fills }) => fills.map((fill) => ({ start, fill }))),
    movedOutcomeGetters: positions.filter(({ move }) => move !== 0).map((row) => row.getOutcome),
    unmovedOutcomes: [
      ...positions.filter(({ move }) => move === 0).map(({ getOutcome }) => getOutcome(0)),
      ...listLeftOutOutcomes(model, coverByDealId),
    ],
    unmovedMarkets: moves.filter(({ move }) => move === 0).map(({ market }) => market),
  };
}

function getStressState(worst: WorstPoint, thresholds: Thresholds): MarginState {
  if (worst.marginCallStart === null) return 'fine';
  // A deficit with no margin in use is negative equity, which is below every threshold.
  const level = worst.lowestMarginLevelPercent ?? 0;
  return level <= Number(thresholds.closeOutPercent) ? 'closeOut' : 'marginCall';
}

export function evaluateStress(prepared: PreparedStress, progress: number): StressResult {
  const { model, thresholds, options } = prepared.input;
  const { currency } = model.valuation.account;
  const { account, worst, finalPoint } = evaluateStressPath(prepared.path, progress);
  const state = getStressState(worst, thresholds);
  const nearLevelPercent = Number(thresholds.marginCallPercent) * NEAR_MARGIN_CALL_FACTOR;
  const outcomes = prepared.movedOutcomeGetters
    .map((getOutcome) => getOutcome(progress))
    .concat(prepared.unmovedOutcomes);
  return {
    equity: roundProjectedAmount(account.equity, currency),
    margin: roundProjectedAmount(account.margin, currency),
    unrounded: account,
    marginLevelPercent: calculateMarginLevelPercent(account),
    lowestMarginLevelPercent: worst.lowestMarginLevelPercent,
    state,
    finalState: getStressState(finalPoint, thresholds),
    isNearMarginCall:
      state === 'fine' && (worst.lowestMarginLevelPercent ?? Infinity) < nearLevelPercent,
    depositNeeded:
      state === 'fine' ? null : createDeposit(removeFloatError(worst.highestDeficit), currency),
    positionsAtRisk: selectPositionsAtRisk(outcomes, worst.marginCallStart),
    fills: prepared.fills
      .filter(({ start }) => isProgressReached(start, progress))
      .map(({ fill }) => fill),
    unmovedMarkets: prepared.unmovedMarkets,
    leftOut: model.leftOut,
    ignoredOrderCount: options.shouldFillOrders ? model.leftOut.orders.totalCount : 0,
    isEstimate: model.isEstimate,
  };
}

/** Moves every linear market by the same `movePercent`. */
export function stressAllMarkets(input: StressInput, movePercent: number): StressResult {
  return evaluateStress(
    prepareStress(input, () => convertPercentToMove(movePercent)),
    1,
  );
}
