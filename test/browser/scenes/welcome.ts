export const scenes = {
  'first-launch': async ({ open, waitForText }) => {
    await open();
    await waitForText('Show a worked example');
  },
  'database-failure': async ({ open, waitForText }) => {
    await open('&database=failed');
    await waitForText('Your saved data won’t open');
  },
};
