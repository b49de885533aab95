import { lessThan, maximum, minimum } from 'dinero.js';
import { applyPercent, Decimal } from '../decimal';
import {
  convertMoneyToDecimal,
  createMoney,
  createMoneyFromMinorUnits,
  getMinorUnitDigits,
  type Money,
} from '../money';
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

function proposeCover({ valuation, cover }: PositionCover, amount: Money): ProposedCover {
  const smallestAmount = createMoneyFromMinorUnits(1, valuation.terms.accountCurrency);
  return {
    valuation,
    before: cover,
    after: valueCover(valuation, maximum([amount, smallestAmount])),
  };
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
    const floor = valuation.margin.isKnown ? minimum([valuation.margin.value, base]) : amount;
    const isRaisedToMargin = lessThan(amount, floor);
    return { ...proposeCover(position, isRaisedToMargin ? floor : amount), isRaisedToMargin };
  });
  return { changes, fundsAfter: previewFreeFunds(account.valuation, account.funds, changes) };
}

const REDUCTION_STEP_COUNT = 1000;

function reduceCovers(account: AccountCovers, stepCount: number): CoverReduction {
  const { currency } = account.valuation.account;
  const reductionPercent = (stepCount * 100) / REDUCTION_STEP_COUNT;
  const remainingPercent = new Decimal(100).minus(reductionPercent);
  const changes = account.positions.flatMap((position) => {
    if (!position.cover) return [];
    const amount = applyPercent(
      convertMoneyToDecimal(position.cover.effectiveAmount),
      remainingPercent,
    ).decimalPlaces(getMinorUnitDigits(currency), Decimal.ROUND_DOWN);
    return proposeCover(position, createMoney(amount, currency));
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
