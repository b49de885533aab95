import { createContext, useContext } from 'react';
import type { PlanDraft } from '../../domain/plan/market-options';
import type { AppStore } from '../../state/app-store';

/** Where the user lands after leaving the example. */
export type ExampleExit = 'tabs' | 'connect';

export interface ExampleControls {
  exampleApp: AppStore;
  examplePlanDraft: PlanDraft;
  openExample: () => void;
  leaveExample: (exit: ExampleExit) => void;
}

export const ExampleContext = createContext<ExampleControls | null>(null);

export function useExampleControls(): ExampleControls {
  const controls = useContext(ExampleContext);
  if (!controls) throw new Error('useExampleControls must be called inside an ExampleContext.');
  return controls;
}
