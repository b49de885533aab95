import Database from 'lucide-react-native/icons/database';
import { loadStoredData } from '../../state/launch';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useShowToast } from '../components/ToastProvider';
import { useApp } from '../hooks/use-app';

export function DatabaseFailureScreen() {
  const app = useApp();
  const showToast = useShowToast();

  async function retryLoad() {
    await loadStoredData(app);
    const hasFailed = app.state.getState().launchStatus === 'failed';
    if (hasFailed) showToast({ message: 'It still won’t open.' });
  }

  return (
    <Screen kind="full">
      <EmptyState
        icon={Database}
        title="Your saved data won’t open"
        message="Nothing has been deleted. Free up some storage or update the app. Deleting the app would lose your covers, plans and rates."
        action={{ label: 'Try again', onPress: () => void retryLoad() }}
      />
    </Screen>
  );
}
