import { useEffect, useState } from 'react';
import { useApp } from '../../hooks/use-app';

/**
 * Tracks the notification permission, which can change in the system settings while the app is in
 * the background. `hasPermission` is null until the first check completes.
 */
export function useNotificationPermission() {
  const { notifier, appLifecycle, links } = useApp().services;
  const [hasPermission, setHasPermission] = useState<boolean | null>(null);

  useEffect(() => {
    const checkPermission = () =>
      notifier.hasPermission().then(setHasPermission, () => setHasPermission(false));
    void checkPermission();
    return appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) void checkPermission();
    });
  }, [notifier, appLifecycle]);

  /** Requests first: iOS lists no notification setting for an app that has never requested it. */
  async function openPermissionSettings(): Promise<void> {
    const isGranted = await notifier.requestPermission();
    setHasPermission(isGranted);
    if (!isGranted) await links.openSystemSettings();
  }

  return { hasPermission, setHasPermission, openPermissionSettings };
}
