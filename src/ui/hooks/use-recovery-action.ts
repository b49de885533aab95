import { useNavigation } from '@react-navigation/native';
import { getRecovery, type Problem } from '../../domain/problem';
import { refreshAccount } from '../../state/sync/sync-account';
import type { Action } from '../components/action';
import { useApp } from './use-app';

/** Returns what the user can do about `problem`, or undefined when the app retries by itself. */
export function useRecoveryAction(problem: Problem | null): Action | undefined {
  const app = useApp();
  const navigation = useNavigation();
  if (!problem) return undefined;
  const refresh = () => void refreshAccount(app);
  switch (getRecovery(problem)) {
    case 'unlock':
      return { label: 'Unlock to refresh', onPress: refresh };
    case 'retry':
    case 'nextSync':
      return { label: 'Try again', onPress: refresh };
    case 'reconnect':
      return { label: 'Connect again', onPress: () => navigation.navigate('Connect') };
    case 'timer':
    case 'pause':
      return undefined;
  }
}
