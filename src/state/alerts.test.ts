import { launchConnectedStore, launchStore } from '../../test/harness/launch-store';
import { resumeAfter } from '../../test/harness/store-helpers';
import { HOUR_MS, MINUTE_MS } from '../domain/time';
import { selectAccountData } from './app-state';
import { eraseAllData } from './connection';
import { saveNearCloseOutPercent, setAlertEnabled } from './settings';
import { syncAccount } from './sync/sync-account';

const FTSE_EPIC = 'IX.D.FTSE.DAILY.IP';
const ALL_KINDS = ['marginCall', 'nearCloseOut', 'marginRateChange'];

// The "one-long" fixture has a notional of 50,000, a margin of 2,500 and a profit of 250.
const NEAR_CLOSE_OUT_BALANCE = 2750;
const MARGIN_CALL_BALANCE = 2000;
const CLOSE_OUT_BALANCE = 500;

async function launchWithAlerts(kinds, options = {}) {
  const environment = await launchConnectedStore({ fixture: 'one-long', ...options });
  const { app, ig, device } = environment;
  for (const kind of kinds) await setAlertEnabled(app, kind, true);
  return {
    ...environment,
    alerts: device.state.alerts,
    async syncWithBalance(balance) {
      ig.setBalance({ balance });
      await syncAccount(app);
    },
    async syncWithLimit(percent) {
      await saveNearCloseOutPercent(app, percent);
      await syncAccount(app);
    },
    resumeAfter: (durationMs) => resumeAfter(environment, durationMs),
  };
}

describe('content', () => {
  test('a healthy account raises no alert', async () => {
    const { app, alerts } = await launchWithAlerts(ALL_KINDS);
    await syncAccount(app);
    expect(alerts).toEqual([]);
  });

  test('a margin call raises an alert that targets Home', async () => {
    const { alerts, syncWithBalance } = await launchWithAlerts(['marginCall']);
    await syncWithBalance(MARGIN_CALL_BALANCE);
    expect(alerts).toMatchObject([
      {
        title: 'Your account is on margin call',
        target: { screen: 'home', accountKey: 'live:ABC12' },
      },
    ]);
  });

  test('a market near close-out raises an alert that targets its position', async () => {
    const { alerts, syncWithBalance } = await launchWithAlerts(['nearCloseOut']);
    await syncWithBalance(NEAR_CLOSE_OUT_BALANCE);
    expect(alerts).toEqual([
      {
        title: 'FTSE 100 is near close-out',
        body: 'A move of 3.5% in FTSE 100 alone would reach close-out.',
        target: { screen: 'position', dealId: 'POSITION1', accountKey: 'live:ABC12' },
      },
    ]);
  });

  test('the account alert uses the shorter distance and names the nearest position', async () => {
    const { alerts, syncWithLimit } = await launchWithAlerts(['nearCloseOut'], {
      fixture: 'worked-example',
    });
    await syncWithLimit('14');
    expect(alerts).toEqual([
      {
        title: 'Your account is near close-out',
        body: 'A move of 12.8% against you in all markets would reach it if your pending orders open. The nearest position is FTSE 100.',
        target: { screen: 'home', accountKey: 'live:ABC12' },
      },
    ]);
  });

  test('a market alert also states the account distance when that is shorter', async () => {
    const { alerts, syncWithLimit } = await launchWithAlerts(['nearCloseOut'], {
      fixture: 'worked-example',
    });
    await syncWithLimit('40');
    expect(alerts[0].body).toMatch(/35\.2% in FTSE 100 alone.*12\.8% against you in all markets/);
  });

  test('a distance from a fallback price is worded as an estimate', async () => {
    const { ig, alerts, syncWithBalance } = await launchWithAlerts(['nearCloseOut']);
    ig.setPrice({ epic: FTSE_EPIC, level: null });
    await syncWithBalance(NEAR_CLOSE_OUT_BALANCE);
    expect(alerts[0].body).toMatch(/^A move of about /);
  });

  test('changed margin tiers raise an alert that targets the position', async () => {
    const { ig, alerts, resumeAfter } = await launchWithAlerts(['marginRateChange']);
    ig.setMarginTiers({ epic: FTSE_EPIC, tiers: [{ max: null, margin: 10 }] });
    await resumeAfter(10 * MINUTE_MS);
    expect(alerts).toMatchObject([
      {
        title: 'Margin rate changed on FTSE 100',
        target: { screen: 'position', dealId: 'POSITION1', accountKey: 'live:ABC12' },
      },
    ]);
  });

  test('reloaded tiers that are unchanged raise no alert', async () => {
    const { alerts, resumeAfter } = await launchWithAlerts(['marginRateChange']);
    await resumeAfter(10 * MINUTE_MS);
    expect(alerts).toEqual([]);
  });

  test('an alert for a demo account is labelled', async () => {
    const { alerts, syncWithBalance } = await launchWithAlerts(['marginCall'], {
      environmentName: 'demo',
    });
    await syncWithBalance(MARGIN_CALL_BALANCE);
    expect(alerts[0].title).toBe('Demo: Your account is on margin call');
  });

  test('no kind of alert contains a number other than a percentage', async () => {
    const { ig, alerts, resumeAfter } = await launchWithAlerts(ALL_KINDS);
    ig.setMarginTiers({ epic: FTSE_EPIC, tiers: [{ max: null, margin: 6 }] });
    ig.setBalance({ balance: MARGIN_CALL_BALANCE });
    await resumeAfter(10 * MINUTE_MS);
    const texts = alerts.map(({ title, body }) =>
      `${title} ${body}`.replace(/FTSE 100|[\d.]+%/g, ''),
    );
    expect(texts).toEqual(ALL_KINDS.map(() => expect.not.stringMatching(/[\d£]/)));
  });

  test('200 positions near close-out share one notification', async () => {
    const { app, alerts, syncWithBalance } = await launchWithAlerts(['nearCloseOut'], {
      fixture: 'large',
    });
    const { profitLoss, marginUsed } = selectAccountData(app.state.getState()).snapshot.funds;
    await syncWithBalance(Math.round(marginUsed / 2 - profitLoss) + 2);
    expect(alerts.map(({ title }) => title)).toEqual([
      expect.stringMatching(/ and 49 more are near close-out$/),
    ]);
  });
});

describe('throttling', () => {
  test('an alert is not repeated within an hour', async () => {
    const { alerts, syncWithBalance, resumeAfter } = await launchWithAlerts(['marginCall']);
    await syncWithBalance(MARGIN_CALL_BALANCE);
    await resumeAfter(HOUR_MS - 1);
    expect(alerts).toHaveLength(1);
  });

  test('an alert is repeated after an hour', async () => {
    const { alerts, syncWithBalance, resumeAfter } = await launchWithAlerts(['marginCall']);
    await syncWithBalance(MARGIN_CALL_BALANCE);
    await resumeAfter(HOUR_MS);
    expect(alerts).toHaveLength(2);
  });

  test('the throttle survives a restart', async () => {
    const environment = await launchWithAlerts(['marginCall']);
    await environment.syncWithBalance(MARGIN_CALL_BALANCE);
    environment.stop();
    await launchStore(environment);
    expect(environment.alerts).toHaveLength(1);
  });

  test('one kind does not throttle another', async () => {
    const { alerts, syncWithBalance } = await launchWithAlerts(ALL_KINDS);
    await syncWithBalance(NEAR_CLOSE_OUT_BALANCE);
    await syncWithBalance(MARGIN_CALL_BALANCE);
    expect(alerts.map(({ title }) => title)).toEqual([
      'FTSE 100 is near close-out',
      'Your account is on margin call',
    ]);
  });

  test('one position does not throttle another', async () => {
    const { alerts, syncWithLimit } = await launchWithAlerts(['nearCloseOut'], {
      fixture: 'worked-example',
    });
    await syncWithLimit('40');
    await syncWithLimit('65');
    expect(alerts.map(({ target }) => target.dealId)).toEqual(['POSITION1', 'POSITION2']);
  });

  test('a warning for a position does not throttle the account reaching close-out', async () => {
    const { alerts, syncWithBalance } = await launchWithAlerts(['nearCloseOut']);
    await syncWithBalance(NEAR_CLOSE_OUT_BALANCE);
    await syncWithBalance(CLOSE_OUT_BALANCE);
    expect(alerts.at(-1).title).toBe('Close-out level reached');
  });

  test('an alert that fails to show is raised by the next sync', async () => {
    const { app, device, alerts, syncWithBalance } = await launchWithAlerts(['marginCall']);
    jest.spyOn(device.services.notifier, 'showAlert').mockRejectedValueOnce(new Error('fault'));
    await syncWithBalance(MARGIN_CALL_BALANCE);
    await syncAccount(app);
    expect(alerts).toHaveLength(1);
  });
});

describe('suppression', () => {
  test('nothing shows without permission', async () => {
    const { device, alerts, syncWithBalance } = await launchWithAlerts(ALL_KINDS);
    device.state.isPermissionGranted = false;
    await syncWithBalance(MARGIN_CALL_BALANCE);
    expect(alerts).toEqual([]);
  });

  test('nothing shows for a kind that is switched off', async () => {
    const { alerts, syncWithBalance } = await launchWithAlerts(['marginRateChange']);
    await syncWithBalance(MARGIN_CALL_BALANCE);
    expect(alerts).toEqual([]);
  });

  test('an erase while an alert shows leaves no throttle key', async () => {
    const { app, device, syncWithBalance } = await launchWithAlerts(['marginCall']);
    device.services.notifier.showAlert = () => eraseAllData(app);
    await syncWithBalance(MARGIN_CALL_BALANCE);
    expect(app.state.getState().data.alertTimes).toEqual({});
  });
});
