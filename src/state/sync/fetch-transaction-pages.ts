import { dequal } from 'dequal';
import { ProblemError } from '../../domain/problem';
import type { TransactionPage } from '../../services';
import type { TransactionDownload } from '../broker-link';
import { requestWithoutRenewal, type SyncContext } from './sync-context';

function startsWithRowOf(page: TransactionPage, previousPage: TransactionPage): boolean {
  return previousPage.transactions.some((row) => dequal(row, page.transactions[0]));
}

/** Appends the remaining pages to `pages`. Rejects if the history changes between two of them. */
export async function fetchTransactionPages(
  context: SyncContext,
  { from, to, pages }: TransactionDownload,
): Promise<void> {
  // Each page is a task of its own, so that a search or an account switch can run between two.
  const fetchPage = (pageNumber: number) =>
    requestWithoutRenewal(context, (session) => session.getTransactionPage(from, to, pageNumber));

  while (pages.length < (pages[0]?.pageCount ?? 1)) {
    const previousPage = pages.at(-1);
    const page = await fetchPage(pages.length + 1);
    // A new transaction pushes the last row of one page onto the next. IG also sends identical
    // rows, so only reading the previous page again tells the two cases apart.
    if (previousPage && startsWithRowOf(page, previousPage)) {
      const isUnchanged = dequal(previousPage, await fetchPage(pages.length));
      if (!isUnchanged) throw new ProblemError('invalidResponse');
    }
    pages.push(page);
  }
}
