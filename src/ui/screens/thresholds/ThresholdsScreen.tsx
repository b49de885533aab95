import { selectAccountKey } from '../../../state/app-state';
import { Screen } from '../../components/Screen';
import { useAppState } from '../../hooks/use-app';
import { NoFigures } from '../../common/NoFigures';
import { ThresholdsEditor } from './ThresholdsEditor';

export function ThresholdsScreen() {
  const accountKey = useAppState(selectAccountKey);
  if (accountKey) return <ThresholdsEditor key={accountKey} />;
  return (
    <Screen>
      <NoFigures
        connectTitle="Connect to set your levels"
        connectMessage="Each account has its own margin-call and close-out levels."
      />
    </Screen>
  );
}
