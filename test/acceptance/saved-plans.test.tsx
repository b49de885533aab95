import { act, screen } from '@testing-library/react-native';
import { selectAccountData } from '../../src/state/app-state';
import { commitSelectedAccount } from '../../src/state/app-store';
import { buildPlan } from '../builders/plan';
import { GOLD_EPIC, planGold, saveGoldPlan, selectAccountById } from '../harness/plan-actions';
import { openTab, press, pullToRefresh, renderConnectedApp } from '../harness/render-app';

async function openPlannedPosition({ ig }) {
  const dealId = ig.openPosition({ epic: GOLD_EPIC, direction: 'BUY', size: 1.03 });
  await pullToRefresh();
  return dealId;
}

async function cancelGoldPlan() {
  await press('Cancel plan for Spot Gold');
  await press('Cancel plan');
  await screen.findByText('Cancelled');
}

function findCover({ app }, dealId) {
  return selectAccountData(app.state.getState()).covers.find((cover) => cover.dealId === dealId);
}

test('acceptance check 9: a matching position takes the plan’s amount as its cover', async () => {
  const environment = await renderConnectedApp();
  await saveGoldPlan('1000');
  await openPlannedPosition(environment);
  await press('Spot Gold, Buy £1.03 a point · £1,000, Matched');
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('1,000');
});

test('a cancelled plan gives no cover to a matching position', async () => {
  const environment = await renderConnectedApp();
  await saveGoldPlan('1000');
  await cancelGoldPlan();
  const dealId = await openPlannedPosition(environment);
  expect(findCover(environment, dealId)).toBeUndefined();
});

test('a saved plan reserves no money', async () => {
  const { app } = await renderConnectedApp();
  const { freeFunds } = app.state.getState().summary.funds;
  await saveGoldPlan('1000');
  expect(app.state.getState().summary.funds.freeFunds.toJSON()).toEqual(freeFunds.toJSON());
});

test('a failed save keeps the typed amount', async () => {
  const { storageFaults } = await renderConnectedApp();
  await planGold('1000');
  storageFaults.save = true;
  await press('Save plan');
  await screen.findByText(/^Couldn’t save to this phone/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1000');
});

test('a plan is not listed under another account', async () => {
  const environment = await renderConnectedApp({ fixture: 'default' });
  await saveGoldPlan('1000');
  await selectAccountById(environment, 'CFD34');
  expect(screen.queryByText('Saved plans')).not.toBeOnTheScreen();
});

test('a long list shows five plans until more are requested', async () => {
  const { app } = await renderConnectedApp();
  const plans = Array.from({ length: 40 }, (_, index) =>
    buildPlan({ id: `PLAN${index}`, status: 'cancelled' }),
  );
  await act(() => commitSelectedAccount(app, (data) => ({ ...data, plans })));
  await openTab('Plan');
  expect(await screen.findAllByText('Cancelled')).toHaveLength(5);
  await press('Show more (35)');
  expect(screen.getAllByText('Cancelled')).toHaveLength(10);
});
