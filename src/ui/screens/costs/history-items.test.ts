import { listHistoryItems } from './history-items';

function buildMonth(startsAt, entryCount) {
  return {
    startsAt,
    days: [{ startsAt, entries: Array.from({ length: entryCount }, () => ({})) }],
  };
}

const listKinds = (months) => listHistoryItems(months, {}).map(({ kind }) => kind);

test('only the latest month starts expanded', () => {
  expect(listKinds([buildMonth(2, 1), buildMonth(1, 1)])).toEqual([
    'month',
    'day',
    'entry',
    'month',
  ]);
});

test('a latest month of over 100 entries starts collapsed', () => {
  expect(listKinds([buildMonth(2, 101), buildMonth(1, 1)])).toEqual(['month', 'month']);
});
