import { recordRenders } from './render-recorder';
import { screen } from '@testing-library/react-native';
import { openTab, press, selectRadio } from '../harness/render-app';
import { navigateTo, renderGeneratedApp, returnToTabs } from './generated-app';

const MAX_RENDER_COUNT = 1200;
/** The first rows of a list differ between accounts, such as by a note or a warning. */
const MAX_GROWTH_FACTOR = 1.15;

const TAB_NAMES = ['Positions', 'Plan', 'Account'];

const listRoutes = (dealId) => [
  ['Position', { dealId }],
  ['CheckPositions', { kind: 'coverMissing' }],
  ['ScenarioEditor', { scenario: { id: 'draft', name: '', moves: [] } }],
  ['SetAllCover'],
  ['ReduceCovers'],
  ['Orders'],
  ['Checks'],
  ['MarginComparison'],
  ['Thresholds'],
  ['MarketSearch'],
  ['FundingRates'],
  ['ChargeHistory'],
  ['Widgets'],
  ['Backup'],
  ['Privacy'],
  ['Glossary'],
  ['Connect'],
  ['AccountPicker'],
];

/** Returns the number of renders that opening each screen takes, by screen name. */
async function countOpeningRenders(positionCount) {
  const { dealId } = await renderGeneratedApp(positionCount);
  const countByScreen = {};
  async function countRenders(screenName, openScreen) {
    countByScreen[screenName] = (await recordRenders(openScreen)).names.length;
  }

  for (const tabName of TAB_NAMES) await countRenders(tabName, () => openTab(tabName));
  for (const [routeName, params] of listRoutes(dealId)) {
    await countRenders(routeName, () => navigateTo(routeName, params));
    await returnToTabs();
  }
  await countRenders('StressTest', () => navigateTo('StressTest'));
  await countRenders('Market chooser', () => press(/Price .*Change$/));
  await press('Cancel');
  await countRenders('Scenarios', () => selectRadio('Scenario'));
  screen.unmount();
  return Object.entries(countByScreen);
}

describe('opening a screen', () => {
  let smallCounts;
  let mediumCounts;
  let largeCounts;

  beforeAll(async () => {
    smallCounts = await countOpeningRenders(5);
    mediumCounts = await countOpeningRenders(200);
    largeCounts = await countOpeningRenders(2000);
  }, 180_000);

  test(`takes at most ${MAX_RENDER_COUNT} renders at any account size`, () => {
    const counts = [...smallCounts, ...mediumCounts, ...largeCounts];
    expect(counts.filter(([, count]) => count > MAX_RENDER_COUNT)).toEqual([]);
  });

  test('takes about as many renders with 2,000 positions as with 200', () => {
    const mediumCountByScreen = Object.fromEntries(mediumCounts);
    const grownCounts = largeCounts.filter(
      ([screenName, count]) => count > mediumCountByScreen[screenName] * MAX_GROWTH_FACTOR,
    );
    expect(grownCounts).toEqual([]);
  });
});
