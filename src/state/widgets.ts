import limitConcurrency from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import type { WidgetSnapshot } from '../domain/widget-snapshot';
import { buildWidgetSnapshot } from '../format/widget-snapshot';
import type { Unsubscribe } from '../services';
import { selectAccountData, type AppState } from './app-state';
import type { AppStore } from './app-store';

/** The input of `buildWidgetSnapshot`, or null while there are no figures to show. */
export function selectWidgetInput(state: AppState) {
  const { summary, data } = state;
  const { syncedAt } = selectAccountData(state);
  if (!summary || !data.connection || syncedAt === null) return null;
  return { summary, syncedAt, environment: data.connection.environment };
}

/** Null between connecting and the first sync of the selected account. */
function buildSnapshot(state: AppState): WidgetSnapshot | null {
  const input = selectWidgetInput(state);
  return !input && state.data.connection ? null : buildWidgetSnapshot(input);
}

function hasSameSnapshot(current: AppState, previous: AppState): boolean {
  return (
    (current.data.connection === null) === (previous.data.connection === null) &&
    shallow(selectWidgetInput(current), selectWidgetInput(previous))
  );
}

/** Writes a snapshot once the stored data has loaded, and whenever its figures change. */
export function startWidgetUpdates({ state, services }: AppStore): Unsubscribe {
  const runExclusiveWrite = limitConcurrency(1);
  let isWriteDue = true;
  return state.subscribe((current, previous) => {
    if (current.launchStatus !== 'ready') return;
    if (!isWriteDue && hasSameSnapshot(current, previous)) return;
    isWriteDue = false;
    runExclusiveWrite(() => services.widgetWriter.writeSnapshot(buildSnapshot(current))).catch(
      // The next state change retries. After a disconnect, no sync would replace the old figures.
      () => (isWriteDue = true),
    );
  });
}
