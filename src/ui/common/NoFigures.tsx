import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { selectIsConnected } from '../../state/app-state';
import { EmptyState } from '../components/EmptyState';
import { Skeleton } from '../components/Skeleton';
import { useAppState } from '../hooks/use-app';
import { useProblemText } from '../hooks/use-problem-text';
import { useRecoveryAction } from '../hooks/use-recovery-action';

interface NoFiguresProps {
  /** What the screen offers once connected, such as "Connect to see your positions". */
  connectTitle: string;
  connectMessage: string;
  hasHero?: boolean;
}

/** Stands in for a screen's content while there is no summary: disconnected, failed or loading. */
export function NoFigures({ connectTitle, connectMessage, hasHero }: NoFiguresProps) {
  const navigation = useNavigation();
  const hasConnection = useAppState((state) => state.data.connection !== null);
  const isAccountSelected = useAppState(selectIsConnected);
  const problemText = useProblemText();
  const recoveryAction = useRecoveryAction(useAppState((state) => state.problem));

  if (!hasConnection) {
    const action = { label: 'Connect to broker', onPress: () => navigation.navigate('Connect') };
    return <EmptyState title={connectTitle} message={connectMessage} action={action} />;
  }
  if (!isAccountSelected) {
    return (
      <EmptyState
        title="Choose an account"
        message="Your IG login has more than one. You can switch at any time."
        action={{ label: 'Choose account', onPress: () => navigation.navigate('AccountPicker') }}
      />
    );
  }
  if (problemText) {
    const { title, remedy } = problemText;
    return <EmptyState icon={CloudOff} title={title} message={remedy} action={recoveryAction} />;
  }
  return <Skeleton label="Loading your figures from IG" hasHero={hasHero} />;
}
