import type { Direction } from '../deal';
import { Decimal, ONE, ZERO } from '../decimal';
import { createKnown, createUnknown, type Figure } from '../figure';
import { isLinearInstrument, type MarketDetails, type QuotedMarket } from '../market';
import type { CurrencyCode, Money } from '../money';
import type { AccountValuation } from '../valuation/account-valuation';
import { createContractTerms, createDealTerms, type ContractTerms } from '../valuation/deal-terms';
import type { FxRates } from '../valuation/exchange-rate';
import { calculateMargin } from '../valuation/margin';
import { getOpeningPrice } from '../valuation/price';
import { getSizeStep } from './size-step';

/** A quotient that is kept undivided, so that a size is rounded only once. */
export interface Fraction {
  numerator: Decimal;
  denominator: Decimal;
}

export interface PlanTrade {
  market: QuotedMarket;
  direction: Direction;
  /** Replaces the offer of a buy or the bid of a sell. */
  typedPrice: Decimal | null;
}

/** What a plan's market, direction and price determine, whatever its amount and leverage. */
export interface PlanTerms {
  details: MarketDetails;
  direction: Direction;
  /** The currency that the deal would be opened in. */
  currency: CurrencyCode;
  contract: ContractTerms;
  price: Decimal;
  /** The exposure of a size of 1, in the account currency. */
  unitExposure: Fraction;
  sizeStep: Decimal;
  /** A whole number of steps, and at least one. */
  minSize: Decimal;
  /** The size that positions and orders already occupy in the margin tiers. */
  filledSize: Decimal;
}

function selectDealCurrency(
  { currencies }: MarketDetails,
  accountCurrency: CurrencyCode,
): CurrencyCode | null {
  const currency =
    currencies.find(({ code }) => code === accountCurrency) ??
    currencies.find(({ isDefault }) => isDefault) ??
    currencies[0];
  return currency?.code ?? null;
}

function calculateMinSize({ minDealSize }: MarketDetails, sizeStep: Decimal): Decimal {
  const stepCount = new Decimal(minDealSize ?? 0).dividedBy(sizeStep);
  return Decimal.max(1, stepCount.integerValue(Decimal.ROUND_UP)).times(sizeStep);
}

export function createPlanTerms(
  { market: { details, quote }, direction, typedPrice }: PlanTrade,
  valuation: AccountValuation,
  fxRates: FxRates,
): Figure<PlanTerms> {
  const { instrument } = details;
  if (!isLinearInstrument(instrument)) return createUnknown('notLinear');
  const currency = selectDealCurrency(details, valuation.account.currency);
  if (currency === null || details.marginBands.length === 0) {
    return createUnknown('marketDetailsUnavailable');
  }

  const contract = createContractTerms(
    { instrument, currency },
    details,
    valuation.account,
    fxRates,
  );
  const { contractSize, exchangeRate } = contract;
  if (!contractSize.isKnown) return contractSize;
  if (!exchangeRate.isKnown) return exchangeRate;
  const price = typedPrice ?? getOpeningPrice({ instrument, quote, direction });
  if (!price?.isGreaterThan(0)) return createUnknown('priceUnavailable');

  // IG's rate is exact as `inverse`, and a bundled rate as `value`.
  const rate = exchangeRate.value;
  const dealExposure = price.times(contractSize.value);
  const unitExposure =
    rate.source === 'bundled'
      ? { numerator: dealExposure.times(rate.value), denominator: ONE }
      : { numerator: dealExposure, denominator: rate.inverse };
  const sizeStep = getSizeStep(details);
  return createKnown({
    details,
    direction,
    currency,
    contract,
    price,
    unitExposure,
    sizeStep,
    minSize: calculateMinSize(details, sizeStep),
    filledSize: valuation.filledSizeByEpic.get(instrument.epic) ?? ZERO,
  });
}

export function calculatePlanMargin(terms: PlanTerms, size: Decimal): Money {
  const { direction, price, filledSize } = terms;
  const deal = { direction, size: size.toString(), level: price.toString() };
  const margin = calculateMargin({
    terms: createDealTerms(deal, terms.contract),
    price,
    filledSize,
    guaranteedStopProfitLoss: null,
  });
  if (margin.isKnown) return margin.value;
  throw new RangeError(`terms must have a known margin, received reason=${margin.reason}`);
}
