import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppState } from '../../state/app-state';
import type { AppStore } from '../../state/app-store';

export const AppStoreContext = createContext<AppStore | null>(null);

/** Returns the store to pass to use cases: the user's, or the worked example's. */
export function useApp(): AppStore {
  const app = useContext(AppStoreContext);
  if (!app) throw new Error('useApp must be called inside an AppStoreContext.');
  return app;
}

/** `select` must return a stored value or a primitive, because the state changes every second. */
export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(useApp().state, select);
}
