import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, renderConnectedApp } from './render-app';

export async function openPosition(name) {
  await openTab('Positions');
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await screen.findByText('Money behind it');
}

/** Launches the app on the position whose row matches `name`. */
export async function renderPosition(fixture, name, options = {}) {
  const environment = await renderConnectedApp({ fixture, ...options });
  await openPosition(name);
  return environment;
}
