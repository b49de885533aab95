import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { AppStore } from '../../state/app-store';
import { ToastProvider } from '../components/ToastProvider';
import { AppStoreContext } from '../hooks/use-app';
import { RootNavigator, type NavigatorEntry } from '../navigation/RootNavigator';
import { DatabaseFailureScreen } from './DatabaseFailureScreen';
import { ExampleBanner } from './ExampleBanner';

/** Every screen of one store. */
export function StoreScreens({ app, entry }: { app: AppStore; entry: NavigatorEntry }) {
  const launchStatus = useStore(app.state, (state) => state.launchStatus);
  const insets = useSafeAreaInsets();
  return (
    <AppStoreContext value={app}>
      {app.isExample && <ExampleBanner />}
      {/* The banner takes the top inset. */}
      <SafeAreaInsetsContext value={app.isExample ? { ...insets, top: 0 } : insets}>
        <ToastProvider>
          {launchStatus === 'ready' && <RootNavigator entry={entry} />}
          {launchStatus === 'failed' && <DatabaseFailureScreen />}
        </ToastProvider>
      </SafeAreaInsetsContext>
    </AppStoreContext>
  );
}
