import { createMoney, sumMoney, type CurrencyCode } from '../domain/money';
import type { Notice } from '../domain/notice';
import { formatTrimmedMoney } from './money';
import { formatCount, formatNameList, selectNoun } from './text';

/** Describes all `notices` of one `kind` together, with their total. */
export function formatNotices(
  kind: Notice['kind'],
  notices: readonly Notice[],
  currency: CurrencyCode,
): { title: string; message: string } {
  const amounts = notices.map(({ amount }) => createMoney(amount, currency));
  const total = formatTrimmedMoney(sumMoney(amounts, currency));
  const names = formatNameList(notices.map(({ marketName }) => marketName));
  const count = notices.length;
  switch (kind) {
    case 'coverReleased':
      return {
        title: `${total} of cover released`,
        message: `${formatCount(count, 'position')} closed: ${names}.`,
      };
    case 'coverRolled':
      return {
        title: `${total} of cover carried over`,
        message: `${names} rolled into ${selectNoun(count, 'a new contract', 'new contracts')}.`,
      };
    case 'planMatched':
      return {
        title: count === 1 ? 'Your plan has opened' : `${formatCount(count, 'plan')} have opened`,
        message: `${total} is now set aside for ${names}.`,
      };
  }
}
