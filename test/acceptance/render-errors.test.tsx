import { act, screen } from '@testing-library/react-native';
import { openTab, press, renderConnectedApp } from '../harness/render-app';

const CRASH_TITLE = 'This screen couldn’t be shown';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => console.error.mockRestore());

/** Makes every screen that reads `summary.funds` throw, and returns the function that undoes it. */
function corruptSummary({ state }) {
  const { summary } = state.getState();
  const corruptedSummary = Object.create(summary, {
    funds: {
      get() {
        throw new Error('summary.funds is unreadable');
      },
    },
  });
  act(() => state.setState({ summary: corruptedSummary }));
  return () => act(() => state.setState({ summary }));
}

test('a retry shows Home again once its render error has passed', async () => {
  const { app } = await renderConnectedApp();
  const restoreSummary = corruptSummary(app);
  expect(screen.getByText(CRASH_TITLE)).toBeOnTheScreen();
  restoreSummary();
  await press('Try again');
  expect(screen.getByText('Free to trade')).toBeOnTheScreen();
});

test('backup stays reachable while Home keeps failing to render', async () => {
  const { app } = await renderConnectedApp();
  corruptSummary(app);
  await openTab('Account');
  expect(screen.getByRole('button', { name: /^Back up and restore/ })).toBeOnTheScreen();
});
