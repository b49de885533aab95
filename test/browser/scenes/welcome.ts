export const scenes = {
  'first-launch': async ({ open, waitForText }) => {
    await open();
    await waitForText('Show a worked example');
  },
  example: ({ openExample }) => openExample(),
};
