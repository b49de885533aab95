import { act, screen } from '@testing-library/react-native';
import { selectAccountData } from '../../src/state/app-state';
import { saveThresholds } from '../../src/state/settings';
import { openTab, press, renderConnectedApp, typeInField } from '../harness/render-app';

const IG_LEVELS = { marginCallPercent: '100', closeOutPercent: '50' };

const getThresholds = (app) => selectAccountData(app.state.getState()).thresholds;

async function openThresholds(savedThresholds = IG_LEVELS) {
  const { app } = await renderConnectedApp({ fixture: 'one-long' });
  await act(() => saveThresholds(app, savedThresholds));
  await openTab('Account');
  await press('Margin call and close-out levels');
  return app;
}

async function saveLevels() {
  await press('Save levels');
  await screen.findByText('Levels saved');
}

test('an edit previews the distance before and after', async () => {
  await openThresholds();
  await typeInField('Margin call', '150');
  expect(await screen.findByLabelText('To a margin call, from 7.5% to 5.0%')).toBeOnTheScreen();
});

test('typed levels are saved as plain decimals', async () => {
  const app = await openThresholds();
  await typeInField('Margin call', ' 120 %');
  await typeInField('Close-out', '62,5');
  await saveLevels();
  expect(getThresholds(app)).toEqual({ marginCallPercent: '120', closeOutPercent: '62.5' });
});

test.each([
  ['100', 'Close-out must be below the margin-call level.'],
  ['0', 'Enter a level above 0%.'],
  ['', 'Enter a number.'],
])('a close-out level of "%s" is refused', async (text, message) => {
  const app = await openThresholds();
  await typeInField('Close-out', text);
  await press('Save levels');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getThresholds(app)).toEqual(IG_LEVELS);
});

test('a level below IG’s carries a warning', async () => {
  await openThresholds();
  await typeInField('Close-out', '40');
  expect(await screen.findByText('Lower than IG’s levels')).toBeOnTheScreen();
});

test('a reset restores IG’s levels', async () => {
  const app = await openThresholds({ marginCallPercent: '150', closeOutPercent: '80' });
  await press('Reset to IG’s levels');
  await saveLevels();
  expect(getThresholds(app)).toEqual(IG_LEVELS);
});
