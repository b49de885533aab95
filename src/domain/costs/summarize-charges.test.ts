import { buildAdminFee, buildCharge } from '../../../test/builders/costs';
import { serializeMoney } from '../../../test/builders/domain';
import { summarizeCharges } from './summarize-charges';

/** Returns a time in January 2027 in the local time zone. Day 0 is 31 December. */
const getLocalTime = (day, hour = 1) => new Date(2027, 0, day, hour).getTime();
const summarizeRows = (rows) => summarizeCharges(rows, 'GBP', getLocalTime(11, 14));
const buildChargeOn = (day, overrides = {}) =>
  buildCharge({ occurredAt: getLocalTime(day), ...overrides });
const buildMarketCharge = (name, amount) =>
  buildCharge({ description: `Daily FX Interest for 1 day ${name}`, amount });
const serializeSplit = (rows) =>
  rows.map(({ subject, cost, sharePercent }) => [
    subject?.marketName,
    serializeMoney(cost),
    sharePercent,
  ]);

test('divides the charges by the days from the first of them to today', () => {
  const { costPerDay } = summarizeRows([buildChargeOn(8), buildChargeOn(9, { amount: '-6' })]);
  expect([serializeMoney(costPerDay.amount), costPerDay.dayCount]).toEqual(['2.00', 4]);
});

test('counts the 30th day and not the 31st', () => {
  const { costPerDay } = summarizeRows([buildChargeOn(-18, { amount: '-30' }), buildChargeOn(-19)]);
  expect([serializeMoney(costPerDay.amount), costPerDay.dayCount]).toEqual(['1.00', 30]);
});

test('keeps a net credit negative', () => {
  const rows = [buildChargeOn(11), buildChargeOn(11, { type: 'DEPO', amount: '5' })];
  expect(serializeMoney(summarizeRows(rows).costPerDay.amount)).toBe('-3.00');
});

test('does not count a withdrawal as a cost', () => {
  const summary = summarizeRows([buildCharge({ description: 'Bank Withdrawal', amount: '-2500' })]);
  expect(summary).toMatchObject({ costPerDay: null, history: [] });
});

test('lists commission apart from the overnight charges', () => {
  const { totals } = summarizeRows([
    buildCharge(),
    buildCharge({ description: 'GSK PLC COMM', amount: '-10' }),
  ]);
  expect([totals.overnight, totals.commission, totals.total].map(serializeMoney)).toEqual([
    '2.00',
    '10.00',
    '12.00',
  ]);
});

test('shows a German row as unclassified, outside the totals', () => {
  const description = 'Long-Zinsen für US/Kanad. Aktien 27/01/21 $. umgerechnet bei 0,8314';
  const [day] = summarizeRows([buildCharge({ description })]).history[0].days;
  expect([day.entries[0].charge.kind, serializeMoney(day.totals.total)]).toEqual([
    'unclassified',
    '0.00',
  ]);
});

test('leaves a row in another currency outside the totals', () => {
  const { totals } = summarizeRows([buildCharge(), buildCharge({ currencySymbol: '$' })]);
  expect([serializeMoney(totals.total), totals.foreignCurrencyCount]).toEqual(['2.00', 1]);
});

test('gives one bar for each of the last 30 local days', () => {
  const { dailyCosts } = summarizeRows([buildCharge({ occurredAt: getLocalTime(10, 23) })]);
  expect(dailyCosts.map(({ cost }) => cost && serializeMoney(cost))).toEqual([
    ...Array(28).fill(null),
    '2.00',
    null,
  ]);
});

test("adds a row from after the device's date to today's bar", () => {
  expect(serializeMoney(summarizeRows([buildChargeOn(12)]).dailyCosts.at(-1).cost)).toBe('2.00');
});

test('splits by market, highest cost first, and gives a credit no share', () => {
  const rows = [
    buildMarketCharge('A', '-1'),
    buildMarketCharge('B', '2'),
    buildMarketCharge('C', '-3'),
  ];
  expect(serializeSplit(summarizeRows(rows).bySubject)).toEqual([
    ['C', '3.00', 75],
    ['A', '1.00', 25],
    ['B', '-2.00', 0],
  ]);
});

test('merges all but the two largest markets in the compact split', () => {
  const rows = ['1', '2', '3', '4'].map((name) => buildMarketCharge(name, `-${name}`));
  expect(serializeSplit(summarizeRows(rows).compactBySubject)).toEqual([
    ['4', '4.00', 40],
    ['3', '3.00', 30],
    [undefined, '3.00', 30],
  ]);
});

test('splits by kind', () => {
  const { byKind } = summarizeRows([buildAdminFee(), buildCharge(), buildCharge()]);
  expect(byKind.map(({ kind, cost }) => [kind, serializeMoney(cost)])).toEqual([
    ['funding', '4.00'],
    ['adminFee', '1.00'],
  ]);
});

test('totals the whole history by calendar month, newest first', () => {
  const { history } = summarizeRows([-25, 1, 0, 0].map((day) => buildChargeOn(day)));
  expect(
    history.map(({ startsAt, days, totals }) => [
      startsAt,
      days.length,
      serializeMoney(totals.total),
    ]),
  ).toEqual([
    [getLocalTime(1, 0), 1, '2.00'],
    [getLocalTime(-30, 0), 2, '6.00'],
  ]);
});
