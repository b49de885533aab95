import { createAccountKey } from '../domain/account';
import type { AlertTarget } from '../services';
import { selectAccountKey } from './app-state';
import type { AppStore } from './app-store';
import { switchAccount } from './connection';

/**
 * Selects the account that raised a tapped alert, and returns the screen to open. That is Home if
 * the account cannot be selected, because its position would be reported as closed.
 */
export async function switchToAlertAccount(
  app: AppStore,
  target: AlertTarget,
): Promise<AlertTarget> {
  const state = app.state.getState();
  if (!target.accountKey || target.accountKey === selectAccountKey(state)) return target;

  const { connection } = state.data;
  const account = connection?.accounts.find(
    ({ accountId }) => createAccountKey(connection.environment, accountId) === target.accountKey,
  );
  if (!account) return { screen: 'home' };
  try {
    await switchAccount(app, account.accountId);
    return target;
  } catch {
    return { screen: 'home' };
  }
}
