import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { AppState } from '../../state/app-state';
import { useApp } from '../hooks/use-app';

/**
 * `useAppState` for the values of a tab that change on each sync. A change renders only the
 * selected tab, and another tab renders when it is selected. The selected tab also updates below a
 * pushed screen, because the back gesture reveals it before it has the focus.
 */
export function useTabState<T>(select: (state: AppState) => T): T {
  const { state } = useApp();
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();

  const subscribe = useCallback(
    (onChange: () => void) => {
      function notifyIfSelected() {
        const tabs = navigation.getState();
        if (tabs?.routes[tabs.index]?.key === routeKey) onChange();
      }
      const unsubscribeFromStore = state.subscribe(notifyIfSelected);
      const unsubscribeFromTabs = navigation.addListener('state', notifyIfSelected);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromTabs();
      };
    },
    [state, navigation, routeKey],
  );
  return useSyncExternalStore(subscribe, () => select(state.getState()));
}
