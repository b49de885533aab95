import type { DecimalString } from '../domain/decimal';
import type { AlertKind, Settings, Thresholds } from '../domain/settings';
import { commitData, commitSelectedAccount, type AppStore } from './app-store';

function commitSettings(app: AppStore, update: (settings: Settings) => Settings): Promise<void> {
  return commitData(app, (data) => ({ ...data, settings: update(data.settings) }));
}

export function saveThresholds(app: AppStore, thresholds: Thresholds): Promise<void> {
  return commitSelectedAccount(app, (data) => ({ ...data, thresholds }));
}

export function saveNearCloseOutPercent(app: AppStore, percent: DecimalString): Promise<void> {
  return commitSettings(app, (settings) => ({ ...settings, nearCloseOutPercent: percent }));
}

/** Switching an alert on asks for permission. If that is refused, the alert stays off. */
export async function setAlertEnabled(
  app: AppStore,
  kind: AlertKind,
  isEnabled: boolean,
): Promise<'saved' | 'permissionRefused'> {
  if (isEnabled && !(await app.services.notifier.requestPermission())) return 'permissionRefused';
  await commitSettings(app, (settings) => ({
    ...settings,
    isAlertEnabled: { ...settings.isAlertEnabled, [kind]: isEnabled },
  }));
  return 'saved';
}
