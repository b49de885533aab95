import { act, screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { selectAccountData } from '../../src/state/app-state';
import { commitSelectedAccount } from '../../src/state/app-store';
import { NOW } from '../builders/domain';
import { connectStore, launchStore } from '../harness/launch-store';
import { selectAccountById } from '../harness/plan-actions';
import {
  advanceClock,
  getRenderedStore,
  openTab,
  press,
  renderApp,
  renderConnectedApp,
} from '../harness/render-app';
import { createTestEnvironment } from '../harness/test-environment';
import { listRequests } from '../harness/store-helpers';

const FUNDING_TEXT = 'Daily Financing Adjustment - Index Interest for 1 day FTSE 100';

function buildRow(amount, ageDays, instrumentName = FUNDING_TEXT) {
  return { instrumentName, amount, timeMs: NOW - ageDays * DAY_MS - 1000 };
}

/** Opens the Account tab after a first download of `rows`, which `faultName` can disturb. */
async function renderCosts(rows, faultName) {
  const environment = await createTestEnvironment({ fixture: 'one-long' });
  for (const row of rows) environment.ig.addTransaction(row);
  if (faultName) environment.ig.injectFault({ name: faultName, route: 'transactions' });
  const { app, stop } = await launchStore(environment);
  await connectStore(app);
  stop();
  await renderApp(environment);
  await openTab('Account');
  return environment;
}

const getAccountData = () => selectAccountData(getRenderedStore().state.getState());

test('cost per day divides the charges by the days from the first one', async () => {
  await renderCosts([buildRow(-6, 3), buildRow(-4, 1)]);
  expect(
    await screen.findByLabelText(
      'Overnight charges, last 30 days, £2.50 a day, Average since 8 Jan',
    ),
  ).toBeOnTheScreen();
});

test('a net credit is shown as a credit', async () => {
  await renderCosts([buildRow(5, 1), buildRow(-1, 0)]);
  expect(await screen.findByLabelText(/^Overnight credit, .*\+£2.00 a day/)).toBeOnTheScreen();
});

test('days after the last download do not lower the cost per day', async () => {
  const environment = await renderCosts([buildRow(-10, 0)]);
  environment.ig.injectFault({ name: 'bad-gateway', route: 'transactions' });
  await advanceClock(environment, DAY_MS);
  expect(await screen.findByLabelText(/30 days to 11 Jan, £10.00 a day/)).toBeOnTheScreen();
});

test('a failed first download is explained, with no figure', async () => {
  await renderCosts([buildRow(-6, 1)], 'bad-gateway');
  expect(await screen.findByText('Charges not downloaded')).toBeOnTheScreen();
  expect(screen.queryByText(/^Overnight charges/)).not.toBeOnTheScreen();
});

test('an account without charges says so', async () => {
  await renderCosts([]);
  expect(await screen.findByLabelText(/^Overnight charges, last 30 days, None/)).toBeOnTheScreen();
});

test('the cost is unknown when no row is recognised', async () => {
  await renderCosts([buildRow(-6, 1, 'Long-Zinsen für 10/01/27')]);
  expect(await screen.findByLabelText(/^Overnight charges, .*, Unknown/)).toBeOnTheScreen();
});

test('unreadable rows are named beside the figure', async () => {
  await renderCosts([buildRow(-6, 1)]);
  await act(() =>
    commitSelectedAccount(getRenderedStore(), (data) => ({
      ...data,
      unreadableTransactionCount: 2,
    })),
  );
  expect(screen.getByText('Leaves out 2 items that couldn’t be read.')).toBeOnTheScreen();
});

test('commission is listed apart from the overnight total', async () => {
  await renderCosts([buildRow(-6, 1), buildRow(-10, 1, 'Barclays PLC COMM DIAAAAB7')]);
  await press('30-day total and history, £6.00');
  expect(await screen.findByLabelText('Commission, £10.00')).toBeOnTheScreen();
});

test('an unclassified row is listed outside its month’s total', async () => {
  await renderCosts([buildRow(-6, 1), buildRow(-12, 1, 'Inaktivitätsgebühr')]);
  await press(/^30-day total and history/);
  expect(
    await screen.findByLabelText('January 2027, £6.00, Leaves out 1 unclassified item.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Inaktivitätsgebühr, Unclassified, £12.00, Not in totals'),
  ).toBeOnTheScreen();
});

test('the chart has a spoken summary', async () => {
  await renderCosts([buildRow(-6, 3), buildRow(2, 1)]);
  expect(
    await screen.findByLabelText(
      'Overnight charges by day, averaging £1.00 over 4 days. The highest was £6.00 on 8 Jan. 1 day was a credit.',
    ),
  ).toBeOnTheScreen();
});

test('an earlier month opens to its days', async () => {
  await renderCosts([buildRow(-6, 1), buildRow(-7, 40)]);
  await press(/^30-day total and history/);
  await press('December 2026, £7.00');
  expect(await screen.findByLabelText('Wed 2 Dec, £7.00')).toBeOnTheScreen();
});

test('every page of a long history is stored once, also after an overlapping download', async () => {
  const rows = Array.from({ length: 1200 }, (_, index) => buildRow(-1, index % 300));
  const environment = await renderCosts(rows);
  await advanceClock(environment, HOUR_MS + 60_000);
  expect(listRequests(environment.ig, 'transactions')).toHaveLength(4);
  expect(getAccountData().transactions).toHaveLength(1200);
});

test('charges are not shown under another account', async () => {
  const environment = await renderConnectedApp({ fixture: 'default' });
  await openTab('Account');
  await screen.findByLabelText(/^Spot Gold, £/);
  await selectAccountById(environment, 'CFD34');
  expect(screen.getByLabelText(/^EUR\/USD Mini, £.* credit$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Spot Gold, £/)).not.toBeOnTheScreen();
});

test('funding rates come only from the selected account’s charges', async () => {
  const environment = await renderConnectedApp({ fixture: 'default' });
  await selectAccountById(environment, 'CFD34');
  expect(getAccountData().fundingRates.map(({ epic }) => epic)).toEqual(['CS.D.EURUSD.MINI.IP']);
});
