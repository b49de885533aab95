import { recordRenders } from './render-recorder';
import { screen } from '@testing-library/react-native';
import { formatMoney } from '../../src/format/money';
import { advanceClock, openTab } from '../harness/render-app';
import { navigateTo, POSITION_COUNTS, renderGeneratedApp, syncAccount } from './generated-app';

const TAB_SCREEN_NAMES = ['HomeScreen', 'PositionsScreen', 'PlanScreen', 'AccountScreen'];

const countName = (names, expectedName) => names.filter((name) => name === expectedName).length;

/** A tab mounts on its first visit, and stays mounted. */
async function renderEveryTab(positionCount) {
  const environment = await renderGeneratedApp(positionCount);
  for (const tabName of ['Account', 'Plan', 'Positions']) await openTab(tabName);
  return environment;
}

function syncPriceMove(environment, percent) {
  environment.ig.movePrice({ epic: environment.epic, percent });
  return syncAccount(environment);
}

/** The label of a row is a sentence with all of its text. */
const listRowLabels = () =>
  screen.getAllByLabelText(/^[\w ]+ \d+, (Buy|Sell)/).map((row) => row.props.accessibilityLabel);

describe.each(POSITION_COUNTS)('with %d positions', (positionCount) => {
  test('a sync that changes nothing renders only the sync status', async () => {
    const environment = await renderEveryTab(positionCount);
    const { rootNames } = await recordRenders(() => syncAccount(environment));
    expect(rootNames).toEqual(['SyncStatus']);
  });

  test('a price move renders only the position rows whose text changes', async () => {
    const environment = await renderEveryTab(positionCount);
    const previousLabels = listRowLabels();
    const { names } = await recordRenders(() => syncPriceMove(environment, 0.01));
    const changedLabels = listRowLabels().filter((label) => !previousLabels.includes(label));
    expect(countName(names, 'PositionRowView')).toBe(changedLabels.length);
  });
});

test('a tick of the clock renders nothing', async () => {
  const environment = await renderEveryTab(200);
  await navigateTo('Position', { dealId: environment.dealId });
  const { names } = await recordRenders(() => advanceClock(environment, 1000));
  expect(names).toEqual([]);
});

test('a price move renders no hidden tab', async () => {
  const environment = await renderEveryTab(200);
  const { names } = await recordRenders(() => syncPriceMove(environment, 1));
  expect(TAB_SCREEN_NAMES.filter((name) => names.includes(name))).toEqual(['PositionsScreen']);
});

describe('after a price move', () => {
  function expectCurrentEquity({ app }, options) {
    const { equity } = app.state.getState().summary.valuation;
    expect(screen.queryAllByText(formatMoney(equity), { exact: false, ...options })).not.toEqual(
      [],
    );
  }

  test('a hidden tab has the new figures once it is selected', async () => {
    const environment = await renderEveryTab(5);
    await syncPriceMove(environment, 1);
    await openTab('Home');
    expectCurrentEquity(environment);
  });

  test('the tab below a pushed screen has the new figures', async () => {
    const environment = await renderGeneratedApp(5);
    await navigateTo('Privacy');
    await syncPriceMove(environment, 1);
    expectCurrentEquity(environment, { includeHiddenElements: true });
  });
});
