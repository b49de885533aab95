import { buildFunds } from '../../test/builders/domain';
import {
  buildConnectedSnapshot,
  CONNECTED_SNAPSHOTS as snapshots,
  SYNCED_AT,
} from '../../test/builders/widget-snapshots';
import { MINUTE_MS } from '../domain/time';
import { getWidgetAge } from '../domain/widget-snapshot';
import { buildWidgetSnapshot } from './widget-snapshot';

const listLeaves = (value) =>
  value && typeof value === 'object' ? Object.values(value).flatMap(listLeaves) : [value];

test('holds nothing but the connection state when disconnected', () => {
  expect(buildWidgetSnapshot(null)).toEqual({ isConnected: false });
});

test.each([
  ['filled', { label: 'Free to trade', amountText: '£1,250', tone: 'accent' }],
  ['demo', { label: 'Free to trade · Demo', amountText: '£1,250', tone: 'accent' }],
  ['tooMuchCover', { label: 'Too much set aside', amountText: '−£250', tone: 'warning' }],
  ['marginCall', { label: 'Short of margin', amountText: '−£121', tone: 'loss' }],
])('rounds the funds down and labels them in the %s state', (state, expectedFunds) => {
  expect(snapshots[state].funds).toEqual(expectedFunds);
});

test.each([
  ['filled', 'Account: 12.5% to call'],
  ['demo', 'Demo: 12.5% to call'],
  ['noPositions', 'Account: no positions'],
  ['marginCall', 'Account: margin call'],
  ['closeOut', 'Account: at close-out'],
  ['unreachable', 'Account: 100%+ to call'],
  ['estimated', 'Account: ≈12.5% to call'],
  ['positionLeftOut', '≈12.5% to call, 1 left out'],
  ['unknown', 'Risk unknown'],
])('describes the account in the %s state as "%s"', (state, expectedText) => {
  expect(snapshots[state].risk.accountText).toBe(expectedText);
});

test('rounds a distance of 12.599% down', () => {
  const { risk } = buildConnectedSnapshot({ funds: buildFunds({ balance: 1759.9 }) });
  expect(risk.distanceText).toBe('12.5%');
});

test('says that the closest distance is for one market and to close-out', () => {
  expect(snapshots.filled.risk).toMatchObject({
    closestName: 'FTSE 100 alone',
    closestText: '15.0% to close-out',
  });
});

test('does not report "no positions" when the only position is unreadable', () => {
  const { risk } = buildConnectedSnapshot({ positions: [], unreadablePositionCount: 1 });
  expect(risk.distanceText).toBe('Risk unknown');
});

test('draws no safe distance when the distance is unknown', () => {
  expect(snapshots.unknown.risk).toMatchObject({ gaugeFraction: 0, barSegments: [] });
});

test.each([
  [15 * MINUTE_MS - 1, 'As of Mon 14:30'],
  [15 * MINUTE_MS, 'Out of date · 11 Jan 14:30'],
])('describes an age of %d ms as "%s"', (ageMs, expectedText) => {
  expect(getWidgetAge(snapshots.filled, SYNCED_AT + ageMs).text).toBe(expectedText);
});

test.each(Object.keys(snapshots))(
  'holds only values that UserDefaults accepts when %s',
  (state) => {
    const isStorable = (value) =>
      ['string', 'boolean'].includes(typeof value) || Number.isFinite(value);
    expect(listLeaves(snapshots[state]).filter((value) => !isStorable(value))).toEqual([]);
  },
);
