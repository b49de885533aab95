import type { DatedPrice, Position } from '../deal';
import { Decimal, type DecimalString } from '../decimal';
import { createUnknown, mapFigure, type Figure } from '../figure';
import { createMoney, type Money } from '../money';
import {
  calculatePremium,
  calculateProfitLoss,
  calculateStopProfitLoss,
  type DealTerms,
} from './deal-terms';
import { calculateMargin } from './margin';
import { selectPositionPrice, type PositionPrice } from './price';

export interface ExitValuation {
  level: Decimal;
  /** From the opening level, less the premium of a guaranteed stop. */
  profitLoss: Figure<Money>;
}

export interface StopValuation extends ExitValuation {
  /** The unrounded premium of a guaranteed stop, or null for an ordinary stop. */
  premium: Figure<Decimal> | null;
}

export interface PositionValuation {
  position: Position;
  terms: DealTerms;
  price: PositionPrice;
  /** Unrounded, for projections and rates. */
  exactNotional: Figure<Decimal>;
  /** The exposure. For a position that is not linear it is only the premium. */
  notional: Figure<Money>;
  profitLoss: Figure<Money>;
  margin: Figure<Money>;
  stop: StopValuation | null;
  limit: ExitValuation | null;
}

function roundFigure(figure: Figure<Decimal>, terms: DealTerms): Figure<Money> {
  return mapFigure(figure, (value) => createMoney(value, terms.accountCurrency));
}

function valueLimit(limitLevel: DecimalString, terms: DealTerms): ExitValuation {
  const level = new Decimal(limitLevel);
  return { level, profitLoss: roundFigure(calculateProfitLoss(terms, level), terms) };
}

function calculateStop({ stopLevel, isStopGuaranteed }: Position, terms: DealTerms) {
  if (stopLevel === null) return null;
  const level = new Decimal(stopLevel);
  const premium = isStopGuaranteed ? calculatePremium(terms) : null;
  return { level, premium, profitLoss: calculateStopProfitLoss(terms, level, premium) };
}

export function valuePosition(
  position: Position,
  terms: DealTerms,
  filledSize: Decimal,
  typedPrice: DatedPrice | undefined,
): PositionValuation {
  const price = selectPositionPrice(position, typedPrice);
  const exactNotional = mapFigure(terms.unitValue, (unitValue) => unitValue.times(price.value));
  const stop = calculateStop(position, terms);
  return {
    position,
    terms,
    price,
    exactNotional,
    notional: roundFigure(exactNotional, terms),
    profitLoss:
      price.source === 'live'
        ? roundFigure(calculateProfitLoss(terms, price.value), terms)
        : createUnknown('priceUnavailable'),
    margin: calculateMargin({
      terms,
      price: price.value,
      filledSize,
      guaranteedStopProfitLoss: stop?.premium ? stop.profitLoss : null,
    }),
    stop: stop && { ...stop, profitLoss: roundFigure(stop.profitLoss, terms) },
    limit: position.limitLevel === null ? null : valueLimit(position.limitLevel, terms),
  };
}
