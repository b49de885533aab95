import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { AlertTarget } from '../../services';
import { switchToAlertAccount } from '../../state/alert-taps';
import type { ExampleExit } from '../app/example-context';
import { useApp } from '../hooks/use-app';
import { RootStack } from './RootStack';
import type { RootParams } from './routes';
import { useNavigationTheme } from './use-navigation-theme';

export type NavigatorEntry = 'launch' | ExampleExit;

function getInitialRouteNames(
  entry: NavigatorEntry,
  hasSeenWelcome: boolean,
): (keyof RootParams)[] {
  if (entry === 'connect') return ['Tabs', 'Connect'];
  return entry === 'launch' && !hasSeenWelcome ? ['Welcome'] : ['Tabs'];
}

export function RootNavigator({ entry }: { entry: NavigatorEntry }) {
  const app = useApp();
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef<RootParams>();
  const [isReady, setIsReady] = useState(false);
  const [initialState] = useState(() => ({
    routes: getInitialRouteNames(entry, app.state.getState().data.hasSeenWelcome).map((name) => ({
      name,
    })),
  }));

  useEffect(() => {
    if (!isReady) return undefined;
    const openAlert = async (tappedTarget: AlertTarget) => {
      const target = await switchToAlertAccount(app, tappedTarget);
      if (target.screen === 'position') {
        // `navigate` would reuse an open Position screen and discard its typed text.
        navigation.dispatch(StackActions.push('Position', { dealId: target.dealId }));
      } else {
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      }
    };
    return app.services.notifier.subscribeToAlertTaps((target) => void openAlert(target));
  }, [app, isReady, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
    </NavigationContainer>
  );
}
