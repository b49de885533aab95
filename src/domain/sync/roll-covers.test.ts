import {
  buildCover,
  buildInstrument,
  buildMarketDetails,
  buildPosition,
  NOW,
} from '../../../test/builders/domain';
import { buildPlan } from '../../../test/builders/plan';
import { buildSyncedData, syncPositions } from '../../../test/builders/sync';
import { applyCoverEdits } from '../cover/cover-edits';
import { EMPTY_BROKER_DATA } from '../stored-data';
import { DAY_MS } from '../time';
import { applyRollChoice } from './roll-covers';

const MARCH = buildInstrument({ epic: 'IX.D.FTSE.MONTH1.IP', expiry: 'MAR-27' });
const JUNE = buildInstrument({ epic: 'IX.D.FTSE.MONTH2.IP', expiry: 'JUN-27' });

const buildMarch = (dealId, overrides) =>
  buildPosition({ dealId, instrument: MARCH, ...overrides });
const buildJune = (dealId, overrides) => buildPosition({ dealId, instrument: JUNE, ...overrides });
const buildMarchCover = (dealId) =>
  buildCover({
    dealId,
    position: { ...buildCover().position, epic: MARCH.epic, expiry: 'MAR-27' },
  });

const covered = buildSyncedData([buildMarch('OLD')], { covers: [buildMarchCover('OLD')] });
const ambiguous = syncPositions(covered, [buildJune('NEW1'), buildJune('NEW2')]);

const CARRIED = [{ dealId: 'NEW', amount: '2000', releasedAt: null }];
const RELEASED = {
  covers: [{ dealId: 'OLD', releasedAt: expect.any(Number), rollCandidateDealIds: [] }],
  notices: [{ kind: 'coverReleased', dealId: 'OLD' }],
};
const listCandidates = ({ covers }) => covers.map((cover) => cover.rollCandidateDealIds);

describe('a cover carries over', () => {
  test('to the one new position of the same underlying, direction and size', () => {
    expect(syncPositions(covered, [buildJune('NEW')]).covers).toMatchObject(CARRIED);
  });

  test('with a notice of the roll in place of the release', () => {
    expect(syncPositions(covered, [buildJune('NEW')]).notices).toEqual([
      { kind: 'coverRolled', dealId: 'NEW', marketName: 'FTSE 100', amount: '2000' },
    ]);
  });

  test('to a successor that appears in a later sync', () => {
    const closed = syncPositions(covered, []);

    expect(syncPositions(closed, [buildJune('NEW')]).covers).toMatchObject(CARRIED);
  });

  test('after a partial close', () => {
    const reduced = syncPositions(covered, [buildMarch('OLD', { size: '0.4' })]);

    const data = syncPositions(reduced, [buildJune('NEW', { size: '0.4' })]);

    expect(data.covers).toMatchObject(CARRIED);
  });

  test('to a renamed contract with the same market id', () => {
    const instrument = { ...JUNE, name: 'FTSE 100 Futures' };
    const marketDetails = [buildMarketDetails({ instrument })];

    const data = syncPositions(covered, [buildJune('NEW', { instrument })], { marketDetails });

    expect(data.covers).toMatchObject(CARRIED);
  });
});

describe('a cover is released', () => {
  test.each([
    ['size', { size: '2' }],
    ['direction', { direction: 'sell' }],
    ['underlying', { instrument: { ...JUNE, name: 'US 500' } }],
    ['kind of contract', { instrument: buildInstrument() }],
  ])('when the new position has another %s', (_, overrides) => {
    expect(syncPositions(covered, [buildJune('NEW', overrides)])).toMatchObject(RELEASED);
  });

  test('when the new position is in the same contract', () => {
    expect(syncPositions(covered, [buildMarch('NEW')])).toMatchObject(RELEASED);
  });

  test('when the new position appears more than a day later', () => {
    const closed = syncPositions(covered, []);

    const data = syncPositions(closed, [buildJune('NEW')], { delayMs: DAY_MS + 1 });

    expect(data).toMatchObject(RELEASED);
  });

  test('when a plan matches the new position', () => {
    const planned = { ...covered, plans: [buildPlan({ epic: JUNE.epic })] };

    const data = syncPositions(planned, [buildJune('NEW', { createdAt: NOW })]);

    expect(data.covers).toMatchObject([...RELEASED.covers, { dealId: 'NEW', amount: '2500' }]);
  });

  test('when all of its candidates have closed', () => {
    expect(syncPositions(ambiguous, [])).toMatchObject(RELEASED);
  });
});

describe('the user is asked', () => {
  test('when two positions fit one cover', () => {
    expect(listCandidates(ambiguous)).toEqual([['NEW1', 'NEW2']]);
  });

  test('without being told of a release', () => {
    expect(ambiguous.notices).toEqual([]);
  });

  test('when two covers fit one position', () => {
    const covers = [buildMarchCover('OLD1'), buildMarchCover('OLD2')];
    const twoCovered = buildSyncedData([buildMarch('OLD1'), buildMarch('OLD2')], { covers });

    expect(listCandidates(syncPositions(twoCovered, [buildJune('NEW')]))).toEqual([
      ['NEW'],
      ['NEW'],
    ]);
  });

  test('when the successor was opened first', () => {
    const bothOpen = syncPositions(covered, [buildMarch('OLD'), buildJune('NEW')]);

    expect(listCandidates(syncPositions(bothOpen, [buildJune('NEW')]))).toEqual([['NEW']]);
  });

  test('when the cover is restored after the roll', () => {
    const restored = buildSyncedData([buildJune('NEW')], { covers: [buildMarchCover('OLD')] });

    expect(listCandidates(syncPositions(restored, [buildJune('NEW')]))).toEqual([['NEW']]);
  });

  test('until they answer, however long that takes', () => {
    const data = syncPositions(ambiguous, ambiguous.snapshot.positions, { delayMs: 30 * DAY_MS });

    expect(data.covers).toBe(ambiguous.covers);
  });
});

describe('the user’s answer', () => {
  const declined = applyRollChoice(ambiguous, 'OLD', null, NOW);

  test('moves the cover to the chosen position', () => {
    const { covers } = applyRollChoice(ambiguous, 'OLD', 'NEW2', NOW);

    expect(covers).toMatchObject([{ dealId: 'NEW2', amount: '2000', releasedAt: null }]);
  });

  test('never overwrites the cover of the chosen position', () => {
    const edited = applyCoverEdits(ambiguous, [{ dealId: 'NEW2', amount: '9000' }], NOW);

    expect(applyRollChoice(edited, 'OLD', 'NEW2', NOW)).toBe(edited);
  });

  test('releases the cover when they decline', () => {
    expect(declined).toMatchObject(RELEASED);
  });

  test('still holds after the next sync', () => {
    expect(syncPositions(declined, [buildJune('NEW1')])).toMatchObject(RELEASED);
  });

  test('still holds after a reconnect', () => {
    const data = syncPositions({ ...declined, ...EMPTY_BROKER_DATA }, [buildJune('NEW1')]);

    expect(data.covers).toMatchObject(RELEASED.covers);
  });
});
