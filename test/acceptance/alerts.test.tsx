import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { syncAccount } from '../../src/state/sync/sync-account';
import { PositionScreen } from '../../src/ui/screens/position/PositionScreen';
import { openTab, press, renderConnectedApp, waitForSync } from '../harness/render-app';

const PERMISSION_TITLE = 'Notifications are blocked';

async function openAlerts(fixture = 'one-long') {
  const environment = await renderConnectedApp({ fixture });
  await openTab('Account');
  await screen.findByText('Alerts');
  return environment;
}

const getSwitch = (name) => screen.getByRole('switch', { name });

async function enableAlert(name) {
  fireEvent.press(getSwitch(name));
  await waitFor(() => expect(getSwitch(name)).toBeChecked());
}

async function refusePermission({ device }) {
  device.state.isPermissionGranted = false;
  fireEvent.press(getSwitch('On margin call'));
  await screen.findByText(PERMISSION_TITLE);
}

async function changePermissionInBackground({ device }, isGranted) {
  await act(async () => {
    device.setForeground(false);
    device.state.isPermissionGranted = isGranted;
    device.setForeground(true);
  });
  await waitForSync();
}

async function submitPercent(text) {
  await enableAlert('Near close-out');
  await press(/^Warn within 5%/);
  fireEvent.changeText(screen.getByLabelText('Warn within'), text);
  await press('Save');
}

async function tapNextAlert({ app, device }) {
  await act(() => syncAccount(app));
  await act(async () => device.tapAlert(device.state.alerts[0].target));
}

describe('permission', () => {
  test('is requested only when an alert is switched on', async () => {
    const { device } = await openAlerts();
    expect(device.state.permissionRequestCount).toBe(0);
    await enableAlert('On margin call');
    expect(device.state.permissionRequestCount).toBe(1);
  });

  test('a refusal is explained and leaves the switch off', async () => {
    await refusePermission(await openAlerts());
    expect(getSwitch('On margin call')).not.toBeChecked();
  });

  test('a refusal links to the system settings', async () => {
    const environment = await openAlerts();
    await refusePermission(environment);
    await press('Open phone settings');
    await waitFor(() => expect(environment.device.state.openedLinks).toEqual(['system-settings']));
  });

  test('a withdrawal is explained on return to the foreground', async () => {
    const environment = await openAlerts();
    await enableAlert('On margin call');
    await changePermissionInBackground(environment, false);
    expect(screen.getByText(PERMISSION_TITLE)).toBeOnTheScreen();
  });

  test('a grant in the system settings removes the explanation', async () => {
    const environment = await openAlerts();
    await refusePermission(environment);
    await changePermissionInBackground(environment, true);
    expect(screen.queryByText(PERMISSION_TITLE)).toBeNull();
  });
});

describe('near close-out percentage', () => {
  test('is saved as typed with a decimal comma', async () => {
    const { app } = await openAlerts();
    await submitPercent('7,5 %');
    await screen.findByText('Warn within 7.5%');
    expect(app.state.getState().data.settings.nearCloseOutPercent).toBe('7.5');
  });

  test.each(['0', '100.01'])('%s is refused as out of range', async (text) => {
    await openAlerts();
    await submitPercent(text);
    expect(screen.getByText('Enter above 0% and up to 100%.')).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  test('on a margin-call alert opens Home', async () => {
    const environment = await openAlerts('margin-call');
    await enableAlert('On margin call');
    await tapNextAlert(environment);
    expect(screen.getByRole('button', { name: 'Refresh' })).toBeOnTheScreen();
  });

  test('on a near close-out alert opens the position', async () => {
    const environment = await openAlerts('margin-call');
    await enableAlert('Near close-out');
    await tapNextAlert(environment);
    expect(screen.UNSAFE_getByType(PositionScreen).props.route.params.dealId).toBe('POSITION1');
  });

  test('on an alert for another position keeps the text typed in an open one', async () => {
    const { device } = await openAlerts('worked-example');
    const tapAlert = (dealId) => act(async () => device.tapAlert({ screen: 'position', dealId }));
    await tapAlert('POSITION1');
    fireEvent.changeText(screen.getByLabelText('Amount'), '1234');
    await tapAlert('POSITION2');
    expect(screen.getByDisplayValue('1234', { includeHiddenElements: true })).toBeTruthy();
  });
});
