import { createMoney, createMoneyFromMinorUnits, getMinorUnits, type Money } from '../money';
import type { AccountValuation } from '../valuation/account-valuation';
import type { PositionValuation } from '../valuation/position-valuation';
import { applyCoverRatio, type CoverRatio } from './cover-entry';
import { getCoverBase, valueCover, type CoverValuation } from './cover-valuation';
import { previewFreeFunds, type FreeFunds } from './free-funds';

interface PositionCover {
  valuation: PositionValuation;
  cover: CoverValuation | null;
}

interface AccountCovers {
  valuation: AccountValuation;
  funds: FreeFunds;
  positions: readonly PositionCover[];
}

export type CoverScope = 'all' | 'uncovered';

export interface ProposedCover {
  valuation: PositionValuation;
  before: CoverValuation | null;
  after: CoverValuation;
}

export interface BulkCoverProposal {
  changes: (ProposedCover & { isRaisedToMargin: boolean })[];
  fundsAfter: FreeFunds;
}

interface CoverReduction {
  /** The share that is taken off every cover. */
  reductionPercent: number;
  changes: ProposedCover[];
  fundsAfter: FreeFunds;
}

/** A cover must be above 0, so it is at least one minor unit. */
function proposeCover({ valuation, cover }: PositionCover, minorUnits: number): ProposedCover {
  const amount = createMoneyFromMinorUnits(
    Math.max(1, minorUnits),
    valuation.terms.accountCurrency,
  );
  return { valuation, before: cover, after: valueCover(valuation, amount) };
}

export function selectPositionsInScope(
  positions: readonly PositionCover[],
  scope: CoverScope,
): readonly PositionCover[] {
  return scope === 'all' ? positions : positions.filter(({ cover }) => cover === null);
}

/** Returns the scope that overwrites nothing, unless every position already has cover. */
export function getDefaultScope(positions: readonly PositionCover[]): CoverScope {
  return selectPositionsInScope(positions, 'uncovered').length > 0 ? 'uncovered' : 'all';
}

/** Splits the positions in `scope`. Those skipped, such as options, have no base for a ratio. */
export function partitionPositions(positions: readonly PositionCover[], scope: CoverScope) {
  const eligible: (PositionCover & { base: Money })[] = [];
  const skipped: PositionValuation[] = [];
  for (const { valuation, cover } of selectPositionsInScope(positions, scope)) {
    const base = getCoverBase(valuation);
    if (base) eligible.push({ valuation, cover, base });
    else skipped.push(valuation);
  }
  return { eligible, skipped };
}

/** Applies one valid `ratio` to many positions. No cover is set below the position's margin. */
export function proposeBulkCover(
  account: AccountCovers,
  ratio: CoverRatio,
  scope: CoverScope,
): BulkCoverProposal {
  const changes = partitionPositions(account.positions, scope).eligible.map((position) => {
    const { valuation, base } = position;
    const amount = createMoney(applyCoverRatio(base, ratio), valuation.terms.accountCurrency);
    const minorUnits = getMinorUnits(amount);
    const marginMinorUnits = valuation.margin.isKnown ? getMinorUnits(valuation.margin.value) : 0;
    const floorMinorUnits = Math.min(marginMinorUnits, getMinorUnits(base));
    return {
      ...proposeCover(position, Math.max(minorUnits, floorMinorUnits)),
      isRaisedToMargin: minorUnits < floorMinorUnits,
    };
  });
  return { changes, fundsAfter: previewFreeFunds(account.valuation, account.funds, changes) };
}

const REDUCTION_STEP_COUNT = 1000;

function reduceCovers(account: AccountCovers, stepCount: number): CoverReduction {
  const reductionPercent = (stepCount * 100) / REDUCTION_STEP_COUNT;
  const remainingStepCount = REDUCTION_STEP_COUNT - stepCount;
  const changes = account.positions.flatMap((position) => {
    if (!position.cover) return [];
    const minorUnits = getMinorUnits(position.cover.effectiveAmount);
    return proposeCover(
      position,
      Math.floor((minorUnits * remainingStepCount) / REDUCTION_STEP_COUNT),
    );
  });
  const fundsAfter = previewFreeFunds(account.valuation, account.funds, changes);
  return { reductionPercent, changes, fundsAfter };
}

/** Returns the smallest reduction, in steps of 0.1%, that ends a shortfall caused by cover. */
export function proposeCoverReduction(account: AccountCovers): CoverReduction | null {
  if (account.funds.shortfall?.cause !== 'cover') return null;
  let smallestReduction: CoverReduction | null = null;
  let low = 1;
  let high = REDUCTION_STEP_COUNT - 1;
  while (low <= high) {
    const middle = Math.floor((low + high) / 2);
    const reduction = reduceCovers(account, middle);
    if (reduction.fundsAfter.shortfall) {
      low = middle + 1;
    } else {
      smallestReduction = reduction;
      high = middle - 1;
    }
  }
  return smallestReduction;
}
