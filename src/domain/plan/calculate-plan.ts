import { greaterThan, isNegative, minimum, subtract } from 'dinero.js';
import { getFundingRateKey, type FundingRate } from '../costs/funding-rate';
import { calculateHoldingCost, type HoldingCost } from '../costs/holding-cost';
import type { CoverRatio } from '../cover/cover-entry';
import { calculateCoverEndPrice } from '../cover/cover-valuation';
import type { FreeFunds } from '../cover/free-funds';
import type { Position } from '../deal';
import type { Decimal } from '../decimal';
import type { Figure } from '../figure';
import { clampToZero, createMoney, negateMoney, type Money } from '../money';
import type { AccountRisk } from '../risk/account-risk';
import type { AccountValuation } from '../valuation/account-valuation';
import { createDealTerms } from '../valuation/deal-terms';
import type { FxRates } from '../valuation/exchange-rate';
import { valuePosition, type PositionValuation } from '../valuation/position-valuation';
import { calculatePlanDistance, type PlanDistance } from './plan-distance';
import { findPlanRefusal, type PlanRefusal } from './plan-refusal';
import { calculateSize } from './plan-size';
import { calculateSpreadCost } from './plan-spread';
import { calculatePlanMargin, createPlanTerms, type PlanTerms, type PlanTrade } from './plan-terms';

export interface PlanInput extends PlanTrade {
  /** In the account currency. */
  amount: Decimal;
  ratio: CoverRatio;
}

export interface PlanContext {
  valuation: AccountValuation;
  freeFunds: FreeFunds;
  risk: AccountRisk;
  fundingRates: readonly FundingRate[];
  fxRates: FxRates;
}

export interface PlanPreview {
  terms: PlanTerms;
  amount: Money;
  size: Decimal;
  exposure: Money;
  margin: Money;
  /** The value is null when even a fall to zero loses less than `amount`. */
  coverEndPrice: Figure<Decimal | null>;
  /** Null when it is not material. Otherwise `freeFundsAfter` is net of it. */
  spreadCost: Money | null;
  freeFundsBefore: Money;
  freeFundsAfter: Money;
  shortfallAfter: Money | null;
  /** How far `amount` exceeds free to trade. It is a warning: the plan can still be saved. */
  amountAboveFreeFunds: Money | null;
  marginCallDistance: PlanDistance;
  holdingCost: HoldingCost;
  /** The position that the plan would open, valued at its opening price. */
  position: PositionValuation;
}

export type PlanResult =
  { isValid: true; preview: PlanPreview } | { isValid: false; refusal: PlanRefusal };

function valuePlannedPosition(terms: PlanTerms, size: Decimal): PositionValuation {
  const level = terms.price.toString();
  const position: Position = {
    dealId: 'PLAN',
    instrument: terms.details.instrument,
    quote: { bid: level, offer: level },
    direction: terms.direction,
    size: size.toString(),
    level,
    currency: terms.currency,
    createdAt: null,
    isStopGuaranteed: false,
    stopLevel: null,
    limitLevel: null,
    lastPrice: null,
  };
  const dealTerms = createDealTerms(position, terms.contract);
  return valuePosition(position, dealTerms, terms.filledSize, undefined);
}

function previewFunds(
  { freeFunds, netFreeFunds }: FreeFunds,
  { amount, exposure, spreadCost }: Pick<PlanPreview, 'amount' | 'exposure' | 'spreadCost'>,
) {
  // The amount includes the margin, and cover is capped at the exposure.
  const netAfterCover = subtract(netFreeFunds, minimum([amount, exposure]));
  const netAfter = spreadCost ? subtract(netAfterCover, spreadCost) : netAfterCover;
  return {
    freeFundsBefore: freeFunds,
    freeFundsAfter: clampToZero(netAfter),
    shortfallAfter: isNegative(netAfter) ? negateMoney(netAfter) : null,
    amountAboveFreeFunds: greaterThan(amount, freeFunds) ? subtract(amount, freeFunds) : null,
  };
}

export function calculatePlan(input: PlanInput, context: PlanContext): PlanResult {
  const termsFigure = createPlanTerms(input, context.valuation, context.fxRates);
  if (!termsFigure.isKnown) {
    return { isValid: false, refusal: { kind: 'unavailable', reason: termsFigure.reason } };
  }
  const terms = termsFigure.value;
  const { accountCurrency } = terms.contract;
  const amount = createMoney(input.amount, accountCurrency);
  const refusal = findPlanRefusal(terms, amount, input.ratio);
  if (refusal) return { isValid: false, refusal };

  const size = calculateSize(terms, amount, input.ratio);
  const { numerator, denominator } = terms.unitExposure;
  const exposure = createMoney(size.times(numerator).dividedBy(denominator), accountCurrency);
  const margin = calculatePlanMargin(terms, size);
  const { quote } = input.market;
  const spreadCost = calculateSpreadCost({ terms, quote, amount, exposure });
  const position = valuePlannedPosition(terms, size);
  const rateKey = getFundingRateKey({ ...terms.details.instrument, direction: terms.direction });
  const rate = context.fundingRates.find((stored) => getFundingRateKey(stored) === rateKey);
  return {
    isValid: true,
    preview: {
      terms,
      amount,
      size,
      exposure,
      margin,
      coverEndPrice: calculateCoverEndPrice(position, amount),
      spreadCost,
      ...previewFunds(context.freeFunds, { amount, exposure, spreadCost }),
      marginCallDistance: calculatePlanDistance({ terms, quote, size, margin }, context.risk),
      holdingCost: calculateHoldingCost(position, rate),
      position,
    },
  };
}
