import { recordRenders } from './render-recorder';
import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, press } from '../harness/render-app';
import {
  navigateTo,
  POSITION_COUNTS,
  renderGeneratedApp,
  returnToTabs,
  stepSlider,
  syncAccount,
  typeText,
} from './generated-app';

const MAX_RENDER_COUNT = 750;

const SCENARIO = {
  id: 'draft',
  name: 'Dip',
  moves: [{ target: { kind: 'currency', currency: 'USD' }, movePercent: '-10' }],
};

const openPosition = ({ dealId }) => navigateTo('Position', { dealId });

async function openCoverEditor(environment) {
  await openPosition(environment);
  await typeText('Cover', '25');
}

async function openUnpricedPosition(environment) {
  environment.ig.setPrice({ epic: environment.epic, level: null });
  await syncAccount(environment);
  await openPosition(environment);
}

async function openPlan() {
  await openTab('Plan');
  await navigateTo('MarketSearch');
  await typeText('Search markets', 'Commodity 3');
  await press(/^Commodity 3,/);
}

async function openNearCloseOut() {
  await openTab('Account');
  fireEvent.press(screen.getByRole('switch', { name: 'Near close-out' }));
  await press(/^Warn within/);
}

const openRoute = (routeName, params) => () => navigateTo(routeName, params);
const openScenario = openRoute('ScenarioEditor', { scenario: SCENARIO });

/** Each entry is the editor's components, how to open it, a field's label and two texts. */
const FIELDS = [
  ['PositionDetail', openPosition, 'Cover', '1', '15'],
  ['PositionDetail', openPosition, 'Funding rate a year', '6', '6.5'],
  ['BulkCoverEditor', openRoute('SetAllCover'), 'Cover', '1', '12'],
  ['PlanEditor', openPlan, 'Amount', '100', '1000'],
  ['MarketPanel DeferredStressDetails', openRoute('StressTest'), 'Move', '-1', '-15'],
  ['ThresholdsEditor DistancePreview', openRoute('Thresholds'), 'Margin call', '110', '110.5'],
  ['RateRow', openRoute('FundingRates'), /^Commodity \d+ · (Buy|Sell)/, '6', '6.5'],
  ['TextField', openScenario, 'Name', 'Dips', 'Dips 2'],
  ['MoveField ScenarioPreview', openScenario, 'USD', '-1', '-15'],
  ['PercentEditor', openNearCloseOut, 'Warn within', '1', '12'],
  ['MarketSearchScreen', openRoute('MarketSearch'), 'Search markets', 'In', 'Ind'],
  ['CredentialField', openRoute('Connect'), 'Username', 'a', 'ab'],
  ['PositionDetail', openUnpricedPosition, 'Your price', '100', '1000'],
];

const SLIDERS = [
  ['PositionDetail', openCoverEditor, 'Cover level'],
  ['MarketPanel DeferredStressDetails', openRoute('StressTest'), 'Market move'],
];

function expectOnlyEditor({ names, rootNames }, editorName, label) {
  expect({ label, editorName: rootNames.join(' ') }).toEqual({ label, editorName });
  expect(names.length).toBeLessThanOrEqual(MAX_RENDER_COUNT);
}

// One launch serves every editor, because a launch with 2,000 positions takes seconds.
describe.each(POSITION_COUNTS)('with %d positions', (positionCount) => {
  test('a keystroke renders only its editor', async () => {
    const environment = await renderGeneratedApp(positionCount);
    for (const [editorName, openEditor, label, firstText, nextText] of FIELDS) {
      await openEditor(environment);
      // The first change also renders the navigator, which then guards the back gesture.
      await typeText(label, firstText);
      expectOnlyEditor(await recordRenders(() => typeText(label, nextText)), editorName, label);
      await returnToTabs();
    }
  });

  test('a search keystroke that leaves the same markets renders no list', async () => {
    await renderGeneratedApp(positionCount);
    await navigateTo('MarketSearch');
    await typeText('Search markets', 'Comm');
    const { names } = await recordRenders(() => typeText('Search markets', 'Commo'));
    expect(names).not.toContain('MarketList');
  });

  test('a slider step renders only its editor', async () => {
    const environment = await renderGeneratedApp(positionCount);
    for (const [editorName, openEditor, label] of SLIDERS) {
      await openEditor(environment);
      expectOnlyEditor(await recordRenders(() => stepSlider(label)), editorName, label);
      await returnToTabs();
    }
  });
});
