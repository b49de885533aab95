import type { AccountSummary, PositionSummary } from '../../src/domain/account-summary';
import type { HoldingCost } from '../../src/domain/costs/holding-cost';
import type { Figure } from '../../src/domain/figure';
import {
  convertMoneyToDecimal,
  createMoney,
  getCurrencyCode,
  getMinorUnitDigits,
  type CurrencyCode,
  type Money,
} from '../../src/domain/money';
import {
  getDistancePercent,
  type Distance,
  type PositionDistance,
} from '../../src/domain/risk/distance';
import { DEFAULT_STRESS_OPTIONS, stressAllMarkets } from '../../src/domain/stress/stress-test';
import type { OrderValuation } from '../../src/domain/valuation/order-valuation';

function serializeMoney(money: Money): string {
  return convertMoneyToDecimal(money).toFixed(getMinorUnitDigits(getCurrencyCode(money)));
}

function serializeFigure(figure: Figure<Money>): string | null {
  return figure.isKnown ? serializeMoney(figure.value) : null;
}

function serializePercent(distance: Distance) {
  return distance.kind === 'unreachable' ? 'unreachable' : getDistancePercent(distance);
}

function serializePoints(distance: PositionDistance) {
  return distance.kind === 'reachable' ? distance.points : serializePercent(distance);
}

function serializeDailyCost(cost: HoldingCost, currency: CurrencyCode): string | null {
  if (cost.kind === 'unknown') return null;
  return serializeMoney(cost.kind === 'known' ? cost.daily : createMoney(0, currency));
}

function serializeAccount({ valuation, funds, risk }: AccountSummary) {
  return {
    totalCover: serializeMoney(funds.totalCover),
    freeFunds: serializeMoney(funds.freeFunds),
    shortfall: serializeMoney(
      funds.shortfall?.amount ?? createMoney(0, valuation.account.currency),
    ),
    isOrderMarginHeld: valuation.marginComparison.isOrderMarginHeld,
    freeFundsAfterOrders: serializeFigure(funds.freeFundsAfterOrders),
    marginLevelPercent: valuation.marginLevelPercent,
    marginCallMovePercent: serializePercent(risk.distances.marginCall),
    closeOutMovePercent: serializePercent(risk.distances.closeOut),
    ...(valuation.orders.length > 0 && {
      marginCallWithOrdersMovePercent: serializePercent(risk.distancesWithOrders.marginCall),
      closeOutWithOrdersMovePercent: serializePercent(risk.distancesWithOrders.closeOut),
    }),
  };
}

function serializePosition(
  { valuation, cover, risk, cost }: PositionSummary,
  hasTransactions: boolean,
) {
  const { stop, limit } = valuation;
  return {
    notional: serializeFigure(valuation.notional),
    profitLoss: serializeFigure(valuation.profitLoss),
    margin: serializeFigure(valuation.margin),
    coverPercent: cover?.ratios?.coverPercent ?? null,
    ...(stop && { stopProfitLoss: serializeFigure(stop.profitLoss) }),
    ...(limit && { limitProfitLoss: serializeFigure(limit.profitLoss) }),
    marginCallPoints: serializePoints(risk.marginCall),
    closeOutPoints: serializePoints(risk.closeOut),
    ...(hasTransactions && {
      dailyCost: serializeDailyCost(cost, valuation.terms.accountCurrency),
    }),
  };
}

function serializeOrder({ margin, distance }: OrderValuation) {
  return {
    margin: serializeFigure(margin),
    distancePoints: distance.isKnown ? distance.value.points.toNumber() : null,
  };
}

function serializeStress({ risk: { model, thresholds } }: AccountSummary, movePercent: number) {
  const input = { model, thresholds, coverByDealId: new Map(), options: DEFAULT_STRESS_OPTIONS };
  const { unrounded, marginLevelPercent, lowestMarginLevelPercent } = stressAllMarkets(
    input,
    movePercent,
  );
  return { equity: unrounded.equity, marginLevelPercent, lowestMarginLevelPercent };
}

/** Returns the figures in the shape of a case's `expected`. */
export function serializeSummary(
  summary: AccountSummary,
  { stressMovePercent, hasTransactions }: { stressMovePercent?: number; hasTransactions: boolean },
) {
  const { positions, valuation } = summary;
  return {
    account: serializeAccount(summary),
    positions: Object.fromEntries(
      positions.map((position) => [position.dealId, serializePosition(position, hasTransactions)]),
    ),
    orders: Object.fromEntries(
      valuation.orders.map((entry) => [entry.order.dealId, serializeOrder(entry)]),
    ),
    ...(stressMovePercent !== undefined && { stress: serializeStress(summary, stressMovePercent) }),
  };
}
