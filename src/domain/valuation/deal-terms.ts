import type { Account, AccountType } from '../account';
import { getDirectionSign, type Deal } from '../deal';
import { applyPercent, Decimal } from '../decimal';
import { createKnown, createUnknown, mapFigure, type Figure } from '../figure';
import { getMarketKey, isLinearInstrument, type Instrument, type MarketDetails } from '../market';
import type { CurrencyCode } from '../money';
import { findExchangeRate, type ExchangeRate, type FxRates } from './exchange-rate';
import { createMarginTiers, type MarginTier } from './margin-tiers';

/** What every deal in one instrument and currency shares. */
export interface ContractTerms {
  details: MarketDetails | null;
  marketKey: string;
  isLinear: boolean;
  accountCurrency: CurrencyCode;
  scalingFactor: Decimal;
  /** Deal currency per unit of size per 1.0 of price. */
  contractSize: Figure<Decimal>;
  exchangeRate: Figure<ExchangeRate>;
  /** Account currency per unit of size per 1.0 of price. */
  contractValue: Figure<Decimal>;
  /** Empty when IG has sent no tiers. */
  marginTiers: MarginTier[];
}

export interface DealTerms extends ContractTerms {
  sign: 1 | -1;
  size: Decimal;
  /** The opening level of a position, or the level at which an order opens. */
  level: Decimal;
  /** Account currency per 1.0 of price. */
  unitValue: Figure<Decimal>;
}

// IG's own `contractSize` is null for bets and shares, so it is derived from other fields.
function calculateContractSize(instrument: Instrument, accountType: AccountType): Figure<Decimal> {
  const scalingFactor = new Decimal(instrument.scalingFactor);
  if (accountType === 'spreadBet') return createKnown(scalingFactor);
  if (instrument.lotSize === null) return createUnknown('contractSizeUnavailable');
  return createKnown(scalingFactor.times(instrument.lotSize));
}

export function createContractTerms(
  { instrument, currency }: Pick<Deal, 'instrument' | 'currency'>,
  details: MarketDetails | null,
  account: Account,
  fxRates: FxRates,
): ContractTerms {
  const contractSize = calculateContractSize(instrument, account.type);
  const exchangeRate = findExchangeRate(currency, account.currency, details, fxRates);
  return {
    details,
    marketKey: getMarketKey(instrument, details),
    isLinear: isLinearInstrument(instrument),
    accountCurrency: account.currency,
    scalingFactor: new Decimal(instrument.scalingFactor),
    contractSize,
    exchangeRate,
    contractValue: contractSize.isKnown
      ? mapFigure(exchangeRate, (rate) => contractSize.value.times(rate.value))
      : contractSize,
    marginTiers: createMarginTiers(details, currency),
  };
}

export function createDealTerms(
  deal: Pick<Deal, 'direction' | 'size' | 'level'>,
  contract: ContractTerms,
): DealTerms {
  const size = new Decimal(deal.size);
  return {
    sign: getDirectionSign(deal.direction),
    size,
    level: new Decimal(deal.level),
    unitValue: mapFigure(contract.contractValue, (value) => value.times(size)),
    ...contract,
  };
}

/** Returns the unrounded profit or loss of closing the deal at `price`. */
export function calculateProfitLoss(terms: DealTerms, price: Decimal): Figure<Decimal> {
  const gain = terms.sign === 1 ? price.minus(terms.level) : terms.level.minus(price);
  return mapFigure(terms.unitValue, (unitValue) => gain.times(unitValue));
}

/** Returns the unrounded premium that IG charges when a guaranteed stop is triggered. */
export function calculatePremium(terms: DealTerms): Figure<Decimal> {
  const premium = terms.details?.guaranteedStopPremium;
  if (!premium) return createUnknown('marketDetailsUnavailable');
  const priceDifference =
    premium.unit === 'percent'
      ? applyPercent(terms.level, premium.value)
      : new Decimal(premium.value).dividedBy(terms.scalingFactor);
  return mapFigure(terms.unitValue, (unitValue) => unitValue.times(priceDifference));
}

/** Returns the unrounded result of a stop. An unknown or absent `premium` is not deducted. */
export function calculateStopProfitLoss(
  terms: DealTerms,
  stopLevel: Decimal,
  premium: Figure<Decimal> | null,
): Figure<Decimal> {
  return mapFigure(calculateProfitLoss(terms, stopLevel), (profitLoss) =>
    premium?.isKnown ? profitLoss.minus(premium.value) : profitLoss,
  );
}

/** Returns the signed number of points from `fromPrice` to `toPrice`. A fall is negative. */
export function calculatePoints(terms: DealTerms, fromPrice: Decimal, toPrice: Decimal): Decimal {
  return toPrice.minus(fromPrice).times(terms.scalingFactor);
}
