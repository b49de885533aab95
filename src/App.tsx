import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { EXAMPLE_PLAN_DRAFT } from './example/example-data';
import { createExampleServices } from './example/example-services';
import type { Services } from './services';
import { createAppStore } from './state/app-store';
import { leaveWelcome, startApp } from './state/launch';
import { AppFrame } from './ui/app/AppFrame';
import { ExampleContext, type ExampleControls, type ExampleExit } from './ui/app/example-context';
import { StoreScreens } from './ui/app/StoreScreens';

interface AppProps {
  services: Services;
  /** Called when there is something to show in place of the splash screen. */
  onReady?: () => void;
}

/** Shows either the user's store or the worked example's. */
export function App({ services, onReady }: AppProps) {
  const [userApp] = useState(() => createAppStore(services));
  const [exampleApp] = useState(() =>
    createAppStore(createExampleServices(services), { isExample: true }),
  );
  const [view, setView] = useState<'launch' | 'example' | ExampleExit>('launch');
  const isLoading = useStore(userApp.state, (state) => state.launchStatus === 'loading');
  const isWelcomeDue = useStore(
    userApp.state,
    (state) => state.launchStatus === 'ready' && !state.data.hasSeenWelcome,
  );
  // Welcome draws two figures of the example.
  const isExampleNeeded = view === 'example' || isWelcomeDue;

  useEffect(() => startApp(userApp), [userApp]);
  useEffect(
    () => (isExampleNeeded ? startApp(exampleApp) : undefined),
    [exampleApp, isExampleNeeded],
  );

  const exampleControls = useMemo(
    (): ExampleControls => ({
      exampleApp,
      examplePlanDraft: EXAMPLE_PLAN_DRAFT,
      openExample: () => setView('example'),
      leaveExample: (exit) => {
        setView(exit);
        // If this write fails, the only effect is that Welcome shows again at the next launch.
        leaveWelcome(userApp).catch(() => undefined);
      },
    }),
    [exampleApp, userApp],
  );

  return (
    <AppFrame haptics={services.haptics} isLoading={isLoading} onReady={onReady}>
      <ExampleContext value={exampleControls}>
        <StoreScreens
          key={view}
          app={view === 'example' ? exampleApp : userApp}
          entry={view === 'example' ? 'tabs' : view}
        />
      </ExampleContext>
    </AppFrame>
  );
}
