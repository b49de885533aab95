import type { AlertTarget, Notifier } from '../../src/services';

const DISPLAY_DURATION_MS = 6_000;
const NOTIFICATION_STYLE =
  'position:fixed;inset:8px 8px auto;padding:12px 16px;border:0;border-radius:16px;' +
  'background:#2b2f36;color:#fff;font:14px/1.4 system-ui;text-align:left;white-space:pre-line';

/** Draws an alert at the top of the page. `?notifications=refused` withholds permission. */
export function createBrowserNotifier(): Notifier {
  const isPermitted = new URLSearchParams(location.search).get('notifications') !== 'refused';
  const listeners = new Set<(target: AlertTarget) => void>();
  return {
    hasPermission: async () => isPermitted,
    requestPermission: async () => isPermitted,
    async showAlert({ title, body, target }) {
      const button = document.body.appendChild(document.createElement('button'));
      button.textContent = `${title}\n${body}`;
      button.style.cssText = NOTIFICATION_STYLE;
      button.onclick = () => {
        button.remove();
        for (const listener of listeners) listener(target);
      };
      setTimeout(() => button.remove(), DISPLAY_DURATION_MS);
    },
    subscribeToAlertTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
