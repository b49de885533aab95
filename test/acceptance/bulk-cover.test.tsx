import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time';
import { selectAccountData } from '../../src/state/app-state';
import { SetAllCoverScreen } from '../../src/ui/screens/bulk-cover/SetAllCoverScreen';
import { advanceClock, openTab, press, renderConnectedApp } from '../harness/render-app';

function getAmountByDealId({ app }) {
  const { covers } = selectAccountData(app.state.getState());
  return Object.fromEntries(covers.map(({ dealId, amount }) => [dealId, amount]));
}

const selectOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const typeLeverage = (text) => fireEvent.changeText(screen.getByLabelText('Leverage'), text);

describe('Set all cover', () => {
  async function openEditor(options) {
    const environment = await renderConnectedApp(options);
    await openTab('Positions');
    await press('Set all cover');
    await screen.findByLabelText('Leverage');
    return environment;
  }

  test('a typed leverage fills in its cover %', async () => {
    await openEditor();
    typeLeverage('4x');
    expect(screen.getByLabelText('Cover')).toHaveDisplayValue('25');
  });

  test('previews free to trade before saving', async () => {
    await openEditor({ fixture: 'shortfall' });
    typeLeverage('4x');
    expect(screen.getByLabelText('Free to trade, from £5,000.00 to, £1,000.00')).toBeOnTheScreen();
  });

  test('previews the shortfall that it would cause', async () => {
    await openEditor({ fixture: 'shortfall' });
    selectOption('50%');
    expect(screen.getByLabelText('Shortfall, from None to £4,000.00')).toBeOnTheScreen();
  });

  test('counts the covers that it raises to the margin', async () => {
    await openEditor();
    selectOption('10%');
    expect(screen.getByText(/^2 positions are raised to IG’s margin/)).toBeOnTheScreen();
  });

  test('names a position that it skips', async () => {
    await openEditor({ fixture: 'option' });
    expect(screen.getByText(/^Skipped.*FTSE/)).toBeOnTheScreen();
  });

  test('cannot save an out-of-range leverage', async () => {
    await openEditor();
    typeLeverage('0.5');
    expect(screen.getByRole('button', { name: /^Set cover on/ })).toBeDisabled();
  });

  test('keeps an existing cover by default', async () => {
    const environment = await openEditor({ covers: { POSITION1: '4321' } });
    selectOption('20%');
    await press('Set cover on 5 positions');
    await screen.findByText('Cover set on 5 positions');
    expect(getAmountByDealId(environment)).toMatchObject({ POSITION1: '4321', POSITION6: '300' });
  });

  test('Undo restores replaced covers and removes new ones', async () => {
    const environment = await openEditor({ covers: { POSITION1: '4321' } });
    selectOption('All 6');
    selectOption('20%');
    await press('Set cover on 6 positions');
    await press('Undo');
    await waitFor(() => expect(getAmountByDealId(environment)).toEqual({ POSITION1: '4321' }));
  });

  test('going back with a typed level asks before discarding it', async () => {
    await openEditor();
    typeLeverage('7');
    await act(async () => screen.UNSAFE_getByType(SetAllCoverScreen).props.navigation.goBack());
    await press('Keep editing');
    expect(screen.getByLabelText('Leverage')).toHaveDisplayValue('7');
  });

  test('a failed write is reported, saves nothing and keeps the typed text', async () => {
    const environment = await openEditor();
    environment.storageFaults.save = true;
    typeLeverage('7');
    await press('Set cover on 6 positions');
    await screen.findByText(/Nothing was changed/);
    expect(getAmountByDealId(environment)).toEqual({});
    expect(screen.getByLabelText('Leverage')).toHaveDisplayValue('7');
  });
});

describe('Reduce cover', () => {
  /** 8,000 is set aside in an account with an equity of 6,000 and a margin of 1,000. */
  async function openReduction() {
    const covers = { POSITION1: '8000' };
    const environment = await renderConnectedApp({ fixture: 'shortfall', covers });
    fireEvent.press((await screen.findAllByRole('button', { name: /Reduce/ }))[0]);
    await screen.findByText('Reduce every cover by');
    return environment;
  }

  async function reduceCovers() {
    const environment = await openReduction();
    await press('Reduce by 25%');
    await screen.findByText('Cover reduced by 25%');
    return environment;
  }

  test('lowers the cover to what the account holds', async () => {
    expect(getAmountByDealId(await reduceCovers())).toEqual({ POSITION1: '6000' });
  });

  test.each([
    ['a deposit ends the shortfall', 9000, 'No shortfall'],
    ['the account goes on margin call', 800, 'Less cover can’t end this shortfall'],
  ])('offers no reduction after %s', async (_, balance, expectedTitle) => {
    const environment = await openReduction();
    environment.ig.setBalance({ balance });
    await advanceClock(environment, MINUTE_MS);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('Undo restores the cover', async () => {
    const environment = await reduceCovers();
    await press('Undo');
    await waitFor(() => expect(getAmountByDealId(environment)).toEqual({ POSITION1: '8000' }));
  });
});
