import { buildCover, buildPosition } from '../../../test/builders/domain';
import { buildSyncedData, syncPositions } from '../../../test/builders/sync';
import { EMPTY_BROKER_DATA } from '../stored-data';

const position = buildPosition();
const covered = buildSyncedData([position], { covers: [buildCover()] });
const closed = syncPositions(covered, []);

describe('when a covered position closes', () => {
  test('its cover is kept as released', () => {
    expect(closed.covers).toEqual([buildCover({ releasedAt: closed.syncedAt })]);
  });

  test('a notice says how much was released', () => {
    expect(closed.notices).toEqual([
      { kind: 'coverReleased', dealId: 'POSITION1', marketName: 'FTSE 100', amount: '2000' },
    ]);
  });

  test('a dismissed notice is not raised again', () => {
    expect(syncPositions({ ...closed, notices: [] }, []).notices).toEqual([]);
  });
});

describe('when the position reappears', () => {
  test('so does its cover', () => {
    expect(syncPositions(closed, [position]).covers).toEqual([buildCover()]);
  });

  test('the release notice is withdrawn', () => {
    expect(syncPositions(closed, [position]).notices).toEqual([]);
  });

  test('in an unreadable row, so does its cover', () => {
    const data = syncPositions(closed, [], { unreadableDealIds: ['POSITION1'] });

    expect(data.covers).toEqual([buildCover()]);
  });
});

describe('an unreadable row', () => {
  test.each([['POSITION1'], [null]])('with deal id %s releases no cover', (dealId) => {
    const data = syncPositions(covered, [], { unreadableDealIds: [dealId] });

    expect(data.covers).toEqual([buildCover()]);
  });

  test('of another deal does not delay a release', () => {
    const data = syncPositions(covered, [], { unreadableDealIds: ['POSITION2'] });

    expect(data.covers).toMatchObject([{ releasedAt: data.syncedAt }]);
  });

  test('releases no cover in the first sync after a reconnect', () => {
    const disconnected = { ...covered, ...EMPTY_BROKER_DATA };

    const data = syncPositions(disconnected, [], { unreadableDealIds: [null] });

    expect(data.covers).toEqual([buildCover()]);
  });
});
