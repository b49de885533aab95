import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { App } from '../../src/App';
import { StoreScreens } from '../../src/ui/app/StoreScreens';
import { launchConnectedStore, waitUntilIdle } from './launch-store';
import { registerCleanup } from './test-environment';

configure({ asyncUtilTimeout: 15_000 });

/** Returns the store that the screens show: the user's, or the worked example's. */
export function getRenderedStore() {
  return screen.UNSAFE_getByType(StoreScreens).props.app;
}

/** Waits until no sync is running and the screens show its result. */
export function waitForSync() {
  return act(() => waitUntilIdle(getRenderedStore()));
}

/**
 * Runs every timer of the current test inside `act`. The tab navigator
 * and FlashList update their state from timers that a test cannot observe.
 */
function runTimersInAct() {
  const { setTimeout } = globalThis;
  globalThis.setTimeout = (callback, delayMs, ...parameters) =>
    setTimeout(() => act(() => void callback(...parameters)), delayMs);
  registerCleanup(() => {
    globalThis.setTimeout = setTimeout;
  });
}

/** Launches the whole app in `environment`. Call `screen.unmount()` first to restart it. */
export async function renderApp(environment, { shouldWaitForSync = true } = {}) {
  runTimersInAct();
  const { unmount } = render(<App services={environment.createServices()} />);
  registerCleanup(unmount);
  await waitFor(getRenderedStore);
  if (shouldWaitForSync) await waitForSync();
}

/** Launches the app on Home, connected and synced. Takes the options of `launchConnectedStore`. */
export async function renderConnectedApp(options) {
  const environment = await launchConnectedStore(options);
  environment.stop();
  await renderApp(environment);
  return { ...environment, app: getRenderedStore() };
}

export async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function selectRadio(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function typeInField(label, text) {
  fireEvent(await screen.findByLabelText(label), 'focus');
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function openTab(name) {
  const tab = await screen.findByLabelText(`${name} tab`);
  await act(async () => fireEvent.press(tab));
}

export async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await waitForSync();
}

/** Moves the clock, and waits for any sync that the timer starts. */
export async function advanceClock({ clock }, durationMs) {
  act(() => clock.advanceBy(durationMs));
  await waitForSync();
}
