import { act, screen } from '@testing-library/react-native';
import { pickBackup, restoreBackup, shareBackup } from '../../src/state/backup';
import { ScenarioEditorScreen } from '../../src/ui/screens/scenario-editor/ScenarioEditorScreen';
import { press, renderApp, renderConnectedApp, typeInField } from '../harness/render-app';
import { openScenarios } from '../harness/stress-test';

const RESULT_LABEL = 'Margin level in “Dip”, 150%, No margin call';

const getScenarios = ({ app }) => app.state.getState().data.scenarios;

async function openNewScenario() {
  const environment = await renderConnectedApp({ fixture: 'one-long' });
  await openScenarios();
  await press('Make your own');
  return environment;
}

async function addMove(label, percentText) {
  await press('Add a move');
  await typeInField('Search', label);
  await press(new RegExp(`^${label},`));
  await typeInField(label, percentText);
}

async function fillScenario(percentText = '-5') {
  const environment = await openNewScenario();
  await typeInField('Name', ' Dip ');
  await addMove('Indices', percentText);
  return environment;
}

async function buildScenario() {
  const environment = await fillScenario();
  await press('Save scenario');
  await screen.findByLabelText(RESULT_LABEL);
  return environment;
}

test('a saved scenario gives its result after a restart', async () => {
  const environment = await buildScenario();
  screen.unmount();
  await renderApp(environment);
  await openScenarios();
  await press(/^Dip/);
  expect(await screen.findByLabelText(RESULT_LABEL)).toBeOnTheScreen();
});

test('a saved scenario gives its result on another phone after a restore', async () => {
  const { app, device } = await buildScenario();
  await act(() => shareBackup(app));
  const { text } = device.state.sharedFile;
  screen.unmount();

  const newPhone = await renderConnectedApp({ fixture: 'one-long' });
  newPhone.device.state.fileToPick = { sizeBytes: text.length, readText: async () => text };
  const { backup } = await pickBackup(newPhone.app);
  await act(() => restoreBackup(newPhone.app, backup));
  await openScenarios();
  await press(/^Dip/);
  expect(await screen.findByLabelText(RESULT_LABEL)).toBeOnTheScreen();
});

test('discarding a copy returns to the scenario that was copied', async () => {
  await renderConnectedApp();
  await openScenarios();
  await press(/^Covid crash/);
  await press('Copy and adjust');
  await act(async () => screen.UNSAFE_getByType(ScenarioEditorScreen).props.navigation.goBack());
  expect(await screen.findByLabelText(/^Margin level if 12 March 2020/)).toBeOnTheScreen();
});

test('the editor previews the margin level', async () => {
  await fillScenario();
  expect(await screen.findByLabelText('Margin level, from 250% to 150%')).toBeOnTheScreen();
});

test('an edit replaces the saved scenario', async () => {
  const environment = await buildScenario();
  await press('Edit or delete');
  await addMove('FTSE 100', '−7,5 %');
  await press('Save scenario');
  await screen.findByLabelText(/^Margin level in “Dip”, 100%/);
  expect(getScenarios(environment)).toMatchObject([
    { name: 'Dip', moves: [{ movePercent: '-5' }, { movePercent: '-7.5' }] },
  ]);
});

test('a confirmed delete removes the scenario', async () => {
  const environment = await buildScenario();
  await press('Edit or delete');
  await press('Delete scenario');
  await press('Delete');
  await screen.findByText('Make your own');
  expect(getScenarios(environment)).toEqual([]);
});

test('a copy of a historical scenario gives the same margin level', async () => {
  await renderConnectedApp();
  await openScenarios();
  await press(/^Covid crash.*181%$/);
  await press('Copy and adjust');
  await press('Save scenario');
  expect(
    await screen.findByLabelText(/^Margin level in “Covid crash \(copy\)”, 181%/),
  ).toBeOnTheScreen();
});

test('an empty scenario is refused with both reasons', async () => {
  await openNewScenario();
  await press('Save scenario');
  expect(await screen.findByText('Give it a name.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one move.')).toBeOnTheScreen();
});

test('adding a move clears the error for having none', async () => {
  await openNewScenario();
  await press('Save scenario');
  await screen.findByText('Add at least one move.');
  await addMove('Indices', '-5');
  await screen.findByLabelText('Margin level, from 250% to 150%');
  expect(screen.queryByText('Add at least one move.')).toBeNull();
});

test('a move that is not a number is refused', async () => {
  const environment = await fillScenario('ten');
  await press('Save scenario');
  expect(await screen.findByText('Enter a number, such as 12.5.')).toBeOnTheScreen();
  expect(getScenarios(environment)).toEqual([]);
});

test('a failed save keeps the typed text', async () => {
  const { storageFaults } = await fillScenario();
  storageFaults.save = true;
  await press('Save scenario');
  await screen.findByText(/^Couldn’t save to this phone/);
  expect(screen.getByLabelText('Indices')).toHaveDisplayValue('-5');
});

describe('going back with changes', () => {
  async function leaveFilledEditor() {
    await fillScenario();
    await act(async () => screen.UNSAFE_getByType(ScenarioEditorScreen).props.navigation.goBack());
  }

  test('keeps the typed text on request', async () => {
    await leaveFilledEditor();
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Dip ');
  });

  test('returns to the list once they are discarded', async () => {
    await leaveFilledEditor();
    await press('Discard');
    expect(await screen.findByText('Make your own')).toBeOnTheScreen();
  });
});
