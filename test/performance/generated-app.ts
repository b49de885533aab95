import { act, fireEvent, screen } from '@testing-library/react-native';
import { NavigationContainer, StackActions } from '@react-navigation/native';
import { generateFixture } from '../../dev/ig-stand-in/fixtures/generate-fixture';
import { isRateMissing } from '../../src/domain/costs/missing-rates';
import { refreshAccount } from '../../src/state/sync/sync-account';
import { renderConnectedApp } from '../harness/render-app';

export const POSITION_COUNTS = [5, 200, 2000];

const POSITIONS_PER_MARKET = 4;
const MIN_MARKET_COUNT = 5;

/**
 * Launches the app on a generated account: 2,000 positions are in 500 markets. `dealId` and
 * `epic` identify the first position in the list whose funding rate is missing.
 */
export async function renderGeneratedApp(positionCount) {
  const fixture = generateFixture({
    positionCount,
    marketCount: Math.max(MIN_MARKET_COUNT, positionCount / POSITIONS_PER_MARKET),
    orderCount: Math.ceil(positionCount / 10),
    // Fewer charges than positions leave some funding rates missing.
    transactionCount: Math.floor(positionCount / 2),
  });
  const environment = await renderConnectedApp({ fixture, covers: fixture.covers });
  const { positions } = environment.app.state.getState().summary;
  const { dealId, valuation } = positions.find(({ cost }) => isRateMissing(cost));
  return { ...environment, dealId, epic: valuation.position.instrument.epic };
}

const getNavigation = () => screen.UNSAFE_getByType(NavigationContainer).props.ref.current;

export function navigateTo(routeName, params) {
  return act(async () => getNavigation().navigate(routeName, params));
}

/** Removes every pushed screen, and discards any typed text. */
export async function returnToTabs() {
  await act(async () => getNavigation().dispatch(StackActions.popTo('Tabs')));
  const discardButton = screen.queryByText(/^Discard$/);
  if (discardButton) await act(async () => fireEvent.press(discardButton));
}

export function syncAccount({ app }) {
  return act(() => refreshAccount(app));
}

export function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getAllByLabelText(label)[0], text));
}

export function stepSlider(label) {
  const event = { nativeEvent: { actionName: 'increment' } };
  return act(async () => fireEvent(screen.getByLabelText(label), 'accessibilityAction', event));
}
