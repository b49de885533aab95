import type { AccountType } from '../domain/account';
import type { UnknownReason } from '../domain/figure';
import { createMoney, type CurrencyCode } from '../domain/money';
import type { Plan } from '../domain/plan/plan';
import type { PlanRefusal } from '../domain/plan/plan-refusal';
import { formatCoverEntryError } from './cover-entry-text';
import { formatDeal, formatSize } from './deals';
import { formatMoney, formatTrimmedMoney } from './money';
import { formatLeverage } from './ratios';
import { formatUnknownReason } from './sources';

export interface RefusalText {
  title: string;
  /** Says what would work. */
  message: string;
  /** Labels the action that applies the refusal's suggestion. */
  fixLabel?: string;
}

const UNSIZED_MARKET_MESSAGE =
  'Without it, a size can’t be worked out. Choose another market or expiry.';

export function formatUnavailableMarket(reason: UnknownReason): RefusalText {
  const title = formatUnknownReason(reason);
  if (reason === 'priceUnavailable') {
    return { title, message: 'The market may be closed. Type the price you expect to open at.' };
  }
  const message =
    reason === 'marketDetailsUnavailable'
      ? 'IG sent no margin rates for this market. Choose another market or expiry.'
      : UNSIZED_MARKET_MESSAGE;
  return { title, message };
}

export function formatPlanRefusal(refusal: PlanRefusal, accountType: AccountType): RefusalText {
  switch (refusal.kind) {
    case 'unavailable':
      return formatUnavailableMarket(refusal.reason);
    case 'amountNotPositive':
      return { title: 'No amount', message: 'Enter an amount above 0.' };
    case 'invalidRatio':
      return { title: 'Check the cover', message: formatCoverEntryError(refusal.error) };
    case 'exposureAboveLimit':
      return {
        title: 'Too large to plan',
        message: `Exposure can be at most ${formatTrimmedMoney(refusal.maxExposure)}. Lower the amount or the leverage.`,
      };
    case 'belowMinSize': {
      const { minSize, details, currency, requiredAmount, maxLeverage } = refusal;
      const deal = { size: minSize, currency, instrument: details.instrument };
      const amount = formatTrimmedMoney(requiredAmount);
      const leverage = maxLeverage && formatLeverage(maxLeverage);
      return {
        title: 'Below IG’s minimum size',
        message: `The smallest trade is ${formatSize(deal, accountType, details)}, which needs ${amount} at ${leverage ? `${leverage}, the most that IG’s margin allows` : 'this leverage'}.`,
        fixLabel: leverage ? `Use ${amount} at ${leverage}` : `Use ${amount}`,
      };
    }
    case 'marginAboveAmount': {
      const leverage = formatLeverage(refusal.maxLeverage);
      const amount = refusal.requiredAmount && formatTrimmedMoney(refusal.requiredAmount);
      const minSizeNote = amount ? `, and the smallest trade then needs ${amount}` : '';
      return {
        title: 'IG’s margin is more than your amount',
        message: `This size needs ${formatMoney(refusal.margin)}. The highest leverage that works is ${leverage}${minSizeNote}.`,
        fixLabel: amount ? `Use ${amount} at ${leverage}` : `Use ${leverage}`,
      };
    }
  }
}

/** "Buy £0.10 a point · £1,730" */
export function formatPlanTrade(
  plan: Plan,
  accountType: AccountType,
  accountCurrency: CurrencyCode,
): string {
  // A plan stores its size unit, so the instrument's type is not consulted.
  const deal = formatDeal({ ...plan, instrument: { type: '' } }, accountType, plan);
  return `${deal} · ${formatTrimmedMoney(createMoney(plan.amount, accountCurrency))}`;
}
