import type { AccountSummary } from '../domain/account-summary';
import type { MarginCallRemedy } from '../domain/risk/remedy';
import { formatSize } from './deals';
import { formatMoney } from './money';

function formatClosing(closing: MarginCallRemedy['closing'], summary: AccountSummary): string {
  const target = closing && summary.positionByDealId.get(closing.dealId);
  if (!closing || !target) return '';
  const { position, terms, price } = target.valuation;
  // The size is named even for a whole position, because a market can hold several.
  const size = formatSize(
    { ...position, size: closing.size },
    summary.valuation.account.type,
    terms.details,
  );
  const text = ` So would closing ${closing.isWholePosition ? 'all ' : ''}${size} of ${position.instrument.name}.`;
  return price.source === 'live' ? text : `${text} That is an estimate: it has no live price.`;
}

/** States what would restore the margin-call level, without recommending it. */
export function formatRemedy(remedy: MarginCallRemedy, summary: AccountSummary): string {
  const deposit = formatMoney(remedy.deposit);
  const depositText =
    summary.risk.state === 'closeOut'
      ? `IG can close positions at any moment. A deposit of ${deposit} would end the margin call.`
      : `A deposit of ${deposit} would end it.`;
  return depositText + formatClosing(remedy.closing, summary);
}
