import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectAccountData } from '../../src/state/app-state';
import { PositionScreen } from '../../src/ui/screens/position/PositionScreen';
import { openPosition, renderPosition } from '../harness/position-screen';
import {
  advanceClock,
  press,
  renderApp,
  renderConnectedApp,
  typeInField,
} from '../harness/render-app';
import { createTestEnvironment } from '../harness/test-environment';

const GSK_EPIC = 'KA.D.GSK.DAILY.IP';

/** The position has a notional of 1,500. */
const renderGsk = (amount?) =>
  renderPosition('cover-half', /^GSK PLC/, { covers: amount && { POSITION1: amount } });

const getField = (label) => screen.getByLabelText(label);

const listSavedAmounts = (app) =>
  selectAccountData(app.state.getState()).covers.map((cover) => cover.amount);

test('acceptance check 2: an amount of 750 on 1,500 shows 50% and 2.00×', async () => {
  await renderGsk();
  await typeInField('Amount', '750');
  expect(getField('Cover')).toHaveDisplayValue('50');
  expect(getField('Leverage')).toHaveDisplayValue('2.00');
});

test('acceptance check 3: a leverage of 4 makes the amount 375', async () => {
  await renderGsk('750');
  await typeInField('Leverage', '4');
  expect(getField('Amount')).toHaveDisplayValue('375');
});

test.each([
  ['Amount', '£1,250.50', '1250.5'],
  ['Amount', '1250,5', '1250.5'],
  ['Cover', '50%', '750'],
  ['Leverage', '4x', '375'],
])('%s typed as "%s" saves %s', async (label, text, expectedAmount) => {
  const { app } = await renderGsk();
  await typeInField(label, text);
  await press(/^Set aside £/);
  await screen.findByText(/ set aside$/);
  expect(listSavedAmounts(app)).toEqual([expectedAmount]);
});

test.each([
  ['Amount', '1500.01', 'Cover can’t be more than the exposure, £1,500.00.'],
  ['Amount', '1.250', 'Is that 1250 or 1.25? Type the one you mean.'],
  ['Cover', '101', 'Cover can’t be more than 100%.'],
  ['Leverage', '0.5', 'Leverage can’t be less than 1×, which is full cover.'],
])('%s typed as "%s" names the cause', async (label, text, expectedMessage) => {
  await renderGsk();
  await typeInField(label, text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a 0 is refused only on saving, because it can start "0.5"', async () => {
  await renderGsk();
  await typeInField('Cover', '0');
  expect(screen.queryByText('Cover must be more than 0.')).toBeNull();
  await press('Set aside');
  expect(screen.getByText('Cover must be more than 0.')).toBeOnTheScreen();
});

test('a preset previews where the cover ends', async () => {
  await renderGsk('750');
  fireEvent(getField('Amount'), 'focus');
  fireEvent.press(screen.getByRole('radio', { name: '25%' }));
  expect(screen.getByLabelText('Cover ends at, from 750 to 1,125')).toBeOnTheScreen();
});

test('focusing a rounded field does not change the amount', async () => {
  await renderGsk();
  await typeInField('Amount', '700');
  fireEvent(getField('Leverage'), 'focus');
  expect(screen.getByRole('button', { name: 'Set aside £700' })).toBeOnTheScreen();
});

test('a sync leaves the typed text as it is', async () => {
  const environment = await renderGsk();
  await typeInField('Amount', '600,');
  environment.ig.setPrice({ epic: GSK_EPIC, level: 1200 });
  await advanceClock(environment, 60_000);
  expect(screen.getByText('Exposure £1,200')).toBeOnTheScreen();
  expect(getField('Amount')).toHaveDisplayValue('600,');
});

test('a failed write keeps the text and saves nothing', async () => {
  const { app, storageFaults } = await renderGsk();
  await typeInField('Amount', '600');
  storageFaults.save = true;
  await press('Set aside £600');
  await screen.findByText(/^Couldn’t save to this phone/);
  expect(getField('Amount')).toHaveDisplayValue('600');
  expect(screen.queryByText('£600 set aside')).toBeNull();
  expect(listSavedAmounts(app)).toEqual([]);
});

test('the check for missing cover opens the editor with its amount focused', async () => {
  await renderConnectedApp({ fixture: 'cover-half' });
  await press(/^1 position has no cover/);
  expect(await screen.findByLabelText('Amount')).toHaveProp('autoFocus', true);
  expect(screen.getByLabelText('Cover presets')).toBeOnTheScreen();
});

test('going back with typed text asks before discarding it', async () => {
  await renderGsk();
  await typeInField('Amount', '600');
  act(() => screen.UNSAFE_getByType(PositionScreen).props.navigation.goBack());
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Undo restores a removed cover', async () => {
  await renderGsk('750');
  fireEvent(getField('Amount'), 'focus');
  await press('Remove cover');
  await screen.findByText(/^No cover yet/);
  await press('Undo');
  await waitFor(() => expect(getField('Cover')).toHaveDisplayValue('50'));
});

test('a cover below the margin has a note', async () => {
  await renderGsk('100');
  expect(screen.getByText(/^IG already holds more than this/)).toBeOnTheScreen();
});

test('a cover above the exposure says how much counts', async () => {
  await renderGsk('2000');
  expect(screen.getByText(/^Only £1,500.00 counts as set aside/)).toBeOnTheScreen();
});

test('more cover than is free warns of the shortfall before saving', async () => {
  await renderPosition('one-long', /^FTSE 100/);
  await typeInField('Cover', '100');
  expect(screen.getByText('That sets aside more than you have free.')).toBeOnTheScreen();
});

test('an option takes an amount only', async () => {
  await renderPosition('option', /^FTSE 10300 CALL/);
  expect(getField('Amount')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Leverage')).toBeNull();
});

test('the worked example offers to connect instead of saving', async () => {
  await renderApp(await createTestEnvironment());
  await press('Show a worked example');
  await openPosition(/^FTSE 100, Buy £4/);
  await typeInField('Amount', '6000');
  expect(screen.getByRole('button', { name: 'Connect to save' })).toBeOnTheScreen();
});
