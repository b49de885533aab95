import { fireEvent, screen } from '@testing-library/react-native';
import { STAND_IN_CREDENTIALS } from '../../dev/ig-stand-in/credentials';
import { press, renderApp, waitForSync } from '../harness/render-app';
import { createTestEnvironment } from '../harness/test-environment';

async function openConnect(options) {
  const environment = await createTestEnvironment(options);
  await renderApp(environment);
  await press('Connect to broker');
  return environment;
}

async function submitCredentials(overrides = {}) {
  const { username, password, apiKey } = { ...STAND_IN_CREDENTIALS.live, ...overrides };
  fireEvent.changeText(await screen.findByLabelText('Username'), username);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.changeText(screen.getByLabelText('API key'), apiKey);
  await press('Connect');
}

async function waitForHome() {
  await screen.findByText(/^Updated /);
  await waitForSync();
}

test('a login with one account reaches Home after one prompt', async () => {
  const { device } = await openConnect();
  await submitCredentials();
  await waitForHome();
  expect(device.state.unlockCount).toBe(1);
});

test('a key with stray whitespace and zero-width characters is stored clean', async () => {
  const { device } = await openConnect();
  await submitCredentials({ apiKey: ` \u200B${STAND_IN_CREDENTIALS.live.apiKey}\u00A0\n` });
  await waitForHome();
  expect(device.state.credentials).toEqual(STAND_IN_CREDENTIALS.live);
});

test('Paste fills the API key from the clipboard', async () => {
  const { device } = await openConnect();
  device.state.clipboardText = ' abc123\n';
  await press('Paste');
  expect(await screen.findByDisplayValue('abc123')).toBe(screen.getByLabelText('API key'));
});

test('the API key field opts out of autofill', async () => {
  await openConnect();
  expect((await screen.findByLabelText('API key')).props).toMatchObject({
    autoComplete: 'off',
    importantForAutofill: 'no',
  });
});

test('an email address is refused before anything is sent', async () => {
  const { ig } = await openConnect();
  await submitCredentials({ username: 'name@example.com' });
  await screen.findByText('Use your IG username, not your email address.');
  expect(ig.getRequests()).toEqual([]);
});

test('the account picker leaves out share-dealing accounts', async () => {
  await openConnect({ fixture: 'default' });
  await submitCredentials();
  await screen.findByText(/Share-dealing accounts/);
  expect(screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel)).toEqual([
    expect.stringContaining('ABC12'),
    expect.stringContaining('CFD34'),
  ]);
});

test('the account picker shows the last balance of an account that has synced', async () => {
  await openConnect({ fixture: 'default' });
  await submitCredentials();
  fireEvent.press(await screen.findByRole('radio', { name: /ABC12/ }));
  await waitForHome();
  await press(/Switch account/);
  expect(await screen.findByText(/^Balance £16,000.00 · updated /)).toBeOnTheScreen();
});

test('the picked account is the one that syncs', async () => {
  const { ig } = await openConnect({ fixture: 'default' });
  await submitCredentials();
  fireEvent.press(await screen.findByRole('radio', { name: /CFD34/ }));
  await waitForHome();
  const positionRequests = ig.getRequests().filter(({ path }) => path.endsWith('/positions'));
  expect(positionRequests.map(({ accountId }) => accountId)).toEqual(['CFD34']);
});

test.each([
  ['invalid-details', 'IG didn’t accept the username or password'],
  ['api-key-invalid', 'IG doesn’t recognise the API key'],
  ['too-many-failed-attempts', 'IG has locked your login'],
  ['api-key-allowance', 'IG’s request limit was reached'],
  ['offline', 'Can’t reach IG'],
  ['share-dealing-default', 'Your default IG account is for share dealing'],
])('the fault %s shows "%s"', async (name, title) => {
  const { ig } = await openConnect();
  ig.injectFault({ name });
  await submitCredentials();
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a phone without a passcode stores no credentials', async () => {
  const { device } = await openConnect();
  device.state.unlockResult = 'noPasscode';
  await submitCredentials();
  await screen.findByText('This phone has no passcode');
  expect(device.state.credentials).toBeNull();
});

test('a refused sign-in keeps what was typed', async () => {
  await openConnect();
  await submitCredentials({ password: 'wrong' });
  await screen.findByText('IG didn’t accept the username or password');
  expect(screen.getByLabelText('API key')).toHaveDisplayValue(STAND_IN_CREDENTIALS.live.apiKey);
});
