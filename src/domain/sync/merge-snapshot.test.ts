import { buildMarketDetails, buildPosition, NOW } from '../../../test/builders/domain';
import { buildSyncedData, syncPositions } from '../../../test/builders/sync';

const position = buildPosition();
const unpriced = buildPosition({ quote: { bid: null, offer: null } });
const stored = buildSyncedData([position]);
const LAST_PRICE = { price: '10000', recordedAt: NOW };

test('an unchanged response keeps the stored snapshot object', () => {
  expect(syncPositions(stored, [buildPosition()]).snapshot).toBe(stored.snapshot);
});

test.each([['POSITION1'], [null]])(
  'an unreadable row with deal id %s keeps the position, without a live price',
  (dealId) => {
    const { snapshot } = syncPositions(stored, [], { unreadableDealIds: [dealId] });

    expect(snapshot.positions).toEqual([{ ...unpriced, lastPrice: LAST_PRICE }]);
  },
);

test('an unreadable row of another deal does not keep a closed position', () => {
  const { snapshot } = syncPositions(stored, [], { unreadableDealIds: ['POSITION2'] });

  expect(snapshot).toMatchObject({ positions: [], unreadablePositionCount: 1 });
});

test('a position without a price keeps the last price and its time over later syncs', () => {
  const { snapshot } = syncPositions(syncPositions(stored, [unpriced]), [unpriced]);

  expect(snapshot.positions[0].lastPrice).toEqual(LAST_PRICE);
});

test('a live price clears the last price', () => {
  const { snapshot } = syncPositions(syncPositions(stored, [unpriced]), [position]);

  expect(snapshot.positions[0].lastPrice).toBeNull();
});

test('market details that were not requested are kept', () => {
  const { snapshot } = syncPositions(stored, [position], { marketDetails: [] });

  expect(snapshot.marketDetails).toEqual([buildMarketDetails()]);
});

test('the details of a market that is no longer held are dropped', () => {
  expect(syncPositions(stored, []).snapshot.marketDetails).toEqual([]);
});
