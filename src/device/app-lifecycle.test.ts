import { AppState } from 'react-native';
import { appLifecycle } from './app-lifecycle';

function recordTransitions(states) {
  AppState.currentState = 'active';
  const transitions = [];
  appLifecycle.subscribe((isInForeground) => transitions.push(isInForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  return transitions;
}

test('reports nothing for a system prompt over the app', () => {
  expect(recordTransitions(['inactive', 'active'])).toEqual([]);
});

test('reports one transition each way for a visit to the background', () => {
  expect(recordTransitions(['inactive', 'background', 'inactive', 'active'])).toEqual([
    false,
    true,
  ]);
});
