import { screen } from '@testing-library/react-native';
import { openTab, press, renderApp, renderConnectedApp } from '../harness/render-app';
import { createTestEnvironment } from '../harness/test-environment';

test('a database that will not open is explained', async () => {
  const environment = await createTestEnvironment();
  environment.storageFaults.load = true;
  await renderApp(environment);
  expect(screen.getByText('Your saved data won’t open')).toBeOnTheScreen();
});

test('a retry opens the app once the database is readable again', async () => {
  const environment = await createTestEnvironment();
  environment.storageFaults.load = true;
  await renderApp(environment);
  environment.storageFaults.load = false;
  await press('Try again');
  expect(await screen.findByText('Show a worked example')).toBeOnTheScreen();
});

test('a demo connection is labelled on screens with figures', async () => {
  await renderConnectedApp({ environmentName: 'demo' });
  await openTab('Positions');
  expect(await screen.findByText('Demo')).toBeOnTheScreen();
});
