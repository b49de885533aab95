import { buildInstrument, buildPosition } from '../../../test/builders/domain';
import { listHeldMarkets, listMarketOptions } from './market-options';

const FTSE = buildInstrument({ epic: 'FTSE' });
const FUTURE = buildInstrument({ epic: 'FUTURE', expiry: 'MAR-27' });
const GOLD = buildInstrument({ epic: 'GOLD', name: 'Spot Gold' });
const POSITIONS = [FTSE, GOLD, FTSE].map((instrument) => buildPosition({ instrument }));
const HELD_MARKETS = listHeldMarkets({ positions: POSITIONS, orders: [] });

function listEpics(searchResults, searchTerm) {
  const { heldMarkets, otherMarkets } = listMarketOptions(HELD_MARKETS, searchResults, searchTerm);
  return [heldMarkets, otherMarkets].map((markets) => markets.map(({ epic }) => epic));
}

test('offers each held market once before a search', () => {
  expect(listEpics([], '')).toEqual([['FTSE', 'GOLD'], []]);
});

test('filters held markets by name in any case and word order', () => {
  expect(listEpics([], ' GOLD spot ')).toEqual([['GOLD'], []]);
});

test('lists a held market that IG found first, and no market twice', () => {
  expect(listEpics([FUTURE, FTSE, FUTURE], 'UK 100')).toEqual([['FTSE'], ['FUTURE']]);
});

test('leaves out a market that cannot be planned', () => {
  expect(listEpics([buildInstrument({ type: 'OPT_INDICES' })], 'call')).toEqual([[], []]);
});
