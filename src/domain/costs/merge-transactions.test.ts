import { buildAdminFee, buildCharge, CHARGED_AT } from '../../../test/builders/costs';
import { DAY_MS, HOUR_MS } from '../time';
import { mergeTransactions } from './merge-transactions';

const FROM = CHARGED_AT - 3 * DAY_MS;

test('stores rows that share a reference once each', () => {
  expect(mergeTransactions([buildCharge()], [buildCharge(), buildAdminFee()], FROM)).toHaveLength(
    2,
  );
});

test('keeps two identical rows as two', () => {
  expect(mergeTransactions([buildCharge()], [buildCharge(), buildCharge()], FROM)).toHaveLength(2);
});

test('returns the stored array when nothing changes', () => {
  const stored = [buildCharge(), buildCharge(), buildAdminFee()];
  const fetched = [buildAdminFee(), buildCharge(), buildCharge()];
  expect(mergeTransactions(stored, fetched, FROM)).toBe(stored);
});

test('does not duplicate a row that IG returns from before the requested time', () => {
  const row = buildCharge({ occurredAt: FROM - 11 * HOUR_MS });
  expect(mergeTransactions([row], [{ ...row }], FROM)).toEqual([row]);
});

test('keeps a row that IG omits within a day after the requested time', () => {
  const row = buildCharge({ occurredAt: FROM + 11 * HOUR_MS });
  expect(mergeTransactions([row], [], FROM)).toEqual([row]);
});

test('replaces a row that IG has amended', () => {
  const amendedRow = buildCharge({ amount: '-3' });
  expect(mergeTransactions([buildCharge()], [amendedRow], FROM)).toEqual([amendedRow]);
});

test('sorts the newest row first', () => {
  const [oldest, middle, newest] = [-9, 0, 1].map((dayOffset) =>
    buildCharge({ occurredAt: CHARGED_AT + dayOffset * DAY_MS }),
  );
  expect(mergeTransactions([oldest], [middle, newest], FROM)).toEqual([newest, middle, oldest]);
});
