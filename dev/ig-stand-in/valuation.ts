/** The stand-in's own margin and P/L model, independent of the app's so that errors can differ. */
import { getSign, roundTo } from './wire-rows';
import type { AccountRow, FixtureAccount, MarketDetails, PositionRow, Quote } from './wire-types';

type ValuedAccount = FixtureAccount & { lastQuotes?: Record<string, Quote> };

export const findDetails = (account: FixtureAccount, epic: string) =>
  account.marketDetails.find(({ instrument }) => instrument.epic === epic);

const roundMoney = (amount: number, { currency }: AccountRow) =>
  roundTo(amount, currency === 'JPY' ? 0 : 2);

export function getClosingPrice(account: ValuedAccount, { position, market }: PositionRow) {
  const side = position.direction === 'BUY' ? 'bid' : 'offer';
  return market[side] ?? account.lastQuotes?.[market.epic]?.[side] ?? position.level;
}

/** Account currency per unit of size per 1.0 of price. */
function getUnitValue(account: FixtureAccount, { position, market }: PositionRow) {
  const lotSize = account.account.accountType === 'CFD' ? market.lotSize : 1;
  const currency = findDetails(account, market.epic)?.instrument.currencies.find(
    ({ code }) => code === position.currency,
  );
  return (lotSize * market.scalingFactor) / (currency?.baseExchangeRate ?? 1);
}

function calculateProfitLossAt(account: FixtureAccount, row: PositionRow, price: number) {
  const { level, direction, size } = row.position;
  return (price - level) * getSign(direction) * size * getUnitValue(account, row);
}

export function calculateProfitLoss(account: ValuedAccount, row: PositionRow) {
  const profitLoss = calculateProfitLossAt(account, row, getClosingPrice(account, row));
  return roundMoney(profitLoss, account.account);
}

/** The sum of each band's share of the size range, multiplied by the band's margin factor. */
function calculateWeightedSize(details: MarketDetails, row: PositionRow, startSize: number) {
  const allBands = details.instrument.marginDepositBands;
  const hasDealCurrency = allBands.some(({ currency }) => currency === row.position.currency);
  const bandCurrency = hasDealCurrency ? row.position.currency : allBands[0]?.currency;
  const bands = allBands.filter(({ currency }) => currency === bandCurrency);
  const endSize = startSize + row.position.size;
  return bands.reduce((total, { min, max, margin }) => {
    const sizeInBand = Math.min(endSize, max ?? Infinity) - Math.max(startSize, min);
    return total + (Math.max(0, sizeInBand) * margin) / 100;
  }, 0);
}

function calculateGuaranteedLoss(
  account: FixtureAccount,
  row: PositionRow,
  details: MarketDetails,
) {
  const { controlledRisk, stopLevel, level, size } = row.position;
  if (!controlledRisk || stopLevel === null) return 0;
  const { unit, value } = details.instrument.limitedRiskPremium;
  const premiumPrice = unit === 'POINTS' ? value / row.market.scalingFactor : (level * value) / 100;
  const premium = premiumPrice * size * getUnitValue(account, row);
  return premium - calculateProfitLossAt(account, row, stopLevel);
}

function calculateMargin(account: ValuedAccount, row: PositionRow, startSize: number) {
  const details = findDetails(account, row.market.epic);
  if (!details) return 0;
  const notionalPerUnit = getClosingPrice(account, row) * getUnitValue(account, row);
  const bandMargin = calculateWeightedSize(details, row, startSize) * notionalPerUnit;
  const margin = Math.max(bandMargin, calculateGuaranteedLoss(account, row, details));
  return roundMoney(margin, account.account);
}

export function calculateTotals(account: ValuedAccount) {
  const filledSizes = new Map<string, number>();
  const totals = { deposit: 0, profitLoss: 0 };
  const rows = [...account.positions].sort((first, second) =>
    first.position.createdDateUTC.localeCompare(second.position.createdDateUTC),
  );
  for (const row of rows) {
    const startSize = filledSizes.get(row.market.epic) ?? 0;
    filledSizes.set(row.market.epic, startSize + row.position.size);
    totals.deposit += calculateMargin(account, row, startSize);
    totals.profitLoss += calculateProfitLoss(account, row);
  }
  return totals;
}

/** Adds the deltas to the account's figures and moves `available` with them. */
export function adjustBalance(
  account: AccountRow,
  { balance = 0, deposit = 0, profitLoss = 0 }: Partial<AccountRow['balance']>,
) {
  const current = account.balance;
  account.balance = {
    balance: roundMoney(current.balance + balance, account),
    deposit: roundMoney(current.deposit + deposit, account),
    profitLoss: roundMoney(current.profitLoss + profitLoss, account),
    available: roundMoney(current.available + balance + profitLoss - deposit, account),
  };
}

/** Applies only the change in totals, so that a fixture's deliberate mismatch is preserved. */
export function updateAccount(account: ValuedAccount, applyChange: () => void) {
  const before = calculateTotals(account);
  applyChange();
  const after = calculateTotals(account);
  const isFlat = account.positions.length === 0 && before.deposit > 0;
  const current = account.account.balance;
  adjustBalance(account.account, {
    deposit: isFlat ? -current.deposit : Math.max(after.deposit - before.deposit, -current.deposit),
    profitLoss: isFlat ? -current.profitLoss : after.profitLoss - before.profitLoss,
  });
}
