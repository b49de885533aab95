async function openConnect({ open, press }) {
  await open();
  await press('Connect to broker');
}

export const scenes = {
  empty: openConnect,
  help: async (preview) => {
    await openConnect(preview);
    await preview.press('Where do I get an API key?');
  },
  'field-errors': async (preview) => {
    await openConnect(preview);
    await preview.submitCredentials({ username: 'name@example.com', apiKey: '' });
    await preview.waitForText('Enter your API key.');
  },
  refused: async (preview) => {
    await openConnect(preview);
    await preview.submitCredentials({ password: 'wrong' });
    await preview.waitForText('IG didn’t accept the username or password');
  },
  'account-switcher': async ({ connect, press, waitForText }) => {
    await connect({ fixture: 'default', accountName: /ABC12/, environment: 'demo' });
    await press(/Switch account/);
    await waitForText(/Share-dealing accounts/);
  },
  'account-picker': async (preview) => {
    await openConnect(preview);
    await preview.submitCredentials();
    await preview.waitForText(/Share-dealing accounts/);
  },
};
