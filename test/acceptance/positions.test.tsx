import { act, fireEvent, screen } from '@testing-library/react-native';
import { connectStore, launchStore, setCovers } from '../harness/launch-store';
import {
  openTab,
  press,
  pullToRefresh,
  renderApp,
  renderConnectedApp,
} from '../harness/render-app';
import { createTestEnvironment } from '../harness/test-environment';

async function openPositions(options) {
  const environment = await renderConnectedApp(options);
  await openTab('Positions');
  await screen.findByText('Set all cover');
  return environment;
}

/** Opens Positions on an account whose every sync, from the first, has had `fault`. */
async function openPositionsWithFault(fault) {
  const environment = await createTestEnvironment({ fixture: 'one-long' });
  environment.ig.injectFault(fault);
  const { app, stop } = await launchStore(environment);
  await connectStore(app);
  stop();
  await renderApp(environment);
  await openTab('Positions');
}

/** FlashList recycles its cells, so a row's position on screen is its cell's `index`. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

function getRowNames() {
  return screen
    .getAllByRole('button', { name: /, (Buy|Sell) / })
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

test('positions are listed nearest to close-out first', async () => {
  await openPositions();
  expect(getRowNames().slice(0, 3)).toEqual(['FTSE 100', 'US 500', 'Germany 40']);
});

test('sorting by P/L lists the largest loss first', async () => {
  await openPositions();
  await press(/^Sorted by/);
  fireEvent.press(screen.getByRole('radio', { name: 'Worst P/L' }));
  expect(getRowNames().slice(0, 3)).toEqual(['US 500', 'Apple Inc', 'GSK PLC']);
});

test('a cover edit does not render the row of another position', async () => {
  const { app } = await openPositions();
  const getRowProps = () => screen.getByRole('button', { name: /^Spot Gold/ }).props;
  const propsBefore = getRowProps();
  await act(() => setCovers(app, { POSITION1: 4000 }));
  expect(screen.getByText('£4,000 · 10% cover')).toBeOnTheScreen();
  expect(getRowProps()).toBe(propsBefore);
});

test('an incomplete exposure is labelled', async () => {
  await openPositions({ fixture: 'option' });
  expect(screen.getByText('Known exposure')).toBeOnTheScreen();
});

test('a pull that returns an unreadable row says so', async () => {
  const { ig } = await openPositions();
  ig.injectFault({ name: 'malformed-row' });
  await pullToRefresh();
  expect(screen.getByText('1 position couldn’t be read')).toBeOnTheScreen();
});

test('an account whose only position is unreadable is not shown as empty', async () => {
  await openPositionsWithFault({ name: 'malformed-row' });
  await press('See what’s affected');
  expect(await screen.findByText('A margin call may be nearer than shown')).toBeOnTheScreen();
});

test('a failed first sync shows its cause', async () => {
  await openPositionsWithFault({ name: 'bad-gateway', route: 'positions' });
  expect(await screen.findByText('IG is having problems')).toBeOnTheScreen();
});

test('an explain button opens only its topic', async () => {
  await openPositions();
  await press('About distances');
  expect(await screen.findByText('Cover is not ring-fenced')).toBeOnTheScreen();
  expect(screen.queryByText('Admin fee')).toBeNull();
});

test('a glossary search lists only the matching terms', async () => {
  await openPositions();
  await press('About cover');
  await press('See all terms');
  fireEvent.changeText(await screen.findByLabelText('Search terms'), ' FEE ');
  const entries = screen.getAllByLabelText(/^[^.]+\. .+\.$/);
  const terms = entries.map(({ props }) => props['aria-label'].split('.')[0]);
  expect(terms).toEqual(['Admin fee', 'Borrowing fee']);
});

test('a glossary topic leads to all terms', async () => {
  await openPositions();
  await press('About distances');
  await press('See all terms');
  expect(await screen.findByText('Admin fee')).toBeOnTheScreen();
});
