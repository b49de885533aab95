import type { AccountType } from '../domain/account';
import type { CoverValuation } from '../domain/cover/cover-valuation';
import { isDatedContract } from '../domain/market';
import type { PositionValuation } from '../domain/valuation/position-valuation';
import { formatDeal, formatExpiry } from './deals';
import { formatTrimmedMoney } from './money';
import { formatCoverPercent } from './ratios';

/** "Buy £4 a point", or for a dated contract "Buy £4 a point · Mar 2027". */
export function formatPositionDeal(
  { position, terms }: PositionValuation,
  accountType: AccountType,
): string {
  const deal = formatDeal(position, accountType, terms.details);
  const { instrument } = position;
  return isDatedContract(instrument) ? `${deal} · ${formatExpiry(instrument.expiry)}` : deal;
}

/** "£4,000 · 10% cover", "£1,500 · capped at 100%", or without a notional "£200 cover". */
export function formatCoverSummary({ effectiveAmount, isCapped, ratios }: CoverValuation): string {
  const amount = formatTrimmedMoney(effectiveAmount);
  if (!ratios) return `${amount} cover`;
  const percent = formatCoverPercent(ratios.coverPercent);
  return isCapped ? `${amount} · capped at ${percent}` : `${amount} · ${percent} cover`;
}
