import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { setAlertEnabled } from '../../src/state/settings';
import { launchConnectedStore, launchStore } from '../harness/launch-store';
import { resumeAfter } from '../harness/store-helpers';

async function launchWithRateAlerts() {
  const store = await launchConnectedStore({ fixture: 'one-long' });
  await setAlertEnabled(store.app, 'marginRateChange', true);
  return store;
}

async function syncMarginRate(store, margin) {
  store.ig.setMarginTiers({ epic: 'IX.D.FTSE.DAILY.IP', tiers: [{ max: null, margin }] });
  await resumeAfter(store, 10 * MINUTE_MS);
}

const countAlerts = ({ device }) => device.state.alerts.length;

describe('a second change within the hour', () => {
  async function launchWithThrottledChange() {
    const store = await launchWithRateAlerts();
    await syncMarginRate(store, 6);
    await syncMarginRate(store, 7);
    return store;
  }

  test('is throttled', async () => {
    expect(countAlerts(await launchWithThrottledChange())).toBe(1);
  });

  test('is announced once after the hour', async () => {
    const store = await launchWithThrottledChange();

    await resumeAfter(store, HOUR_MS);
    await resumeAfter(store, HOUR_MS);

    expect(countAlerts(store)).toBe(2);
  });

  test('is announced after a restart', async () => {
    const store = await launchWithThrottledChange();
    store.stop();
    store.clock.advanceBy(HOUR_MS);

    await launchStore(store);

    expect(countAlerts(store)).toBe(2);
  });

  test('is not announced if the rate has changed back', async () => {
    const store = await launchWithThrottledChange();
    await syncMarginRate(store, 6);

    await resumeAfter(store, HOUR_MS);

    expect(countAlerts(store)).toBe(1);
  });
});

test('an alert that fails to show is raised by the next sync', async () => {
  const store = await launchWithRateAlerts();
  jest.spyOn(store.device.services.notifier, 'showAlert').mockRejectedValueOnce(new Error('fault'));
  await syncMarginRate(store, 6);

  await resumeAfter(store, MINUTE_MS);

  expect(countAlerts(store)).toBe(1);
});

test('a change while the stored tiers have expired is announced', async () => {
  const store = await launchWithRateAlerts();
  store.ig.injectFault({ name: 'bad-gateway', route: 'marketDetails', requestCount: 1 });
  await resumeAfter(store, DAY_MS);

  await syncMarginRate(store, 6);

  expect(countAlerts(store)).toBe(1);
});
