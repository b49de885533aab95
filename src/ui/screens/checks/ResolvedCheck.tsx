import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppState } from '../../hooks/use-app';
import { NoFigures } from '../../common/NoFigures';

/** Replaces the screen of a check that no longer applies, or whose account has no figures. */
export function ResolvedCheck() {
  const navigation = useNavigation();
  const hasSummary = useAppState((state) => state.summary !== null);
  return (
    <Screen>
      {hasSummary ? (
        <EmptyState
          icon={Check}
          title="Nothing left to fix"
          message="This check no longer applies."
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      ) : (
        <NoFigures
          connectTitle="Connect to run the checks"
          connectMessage="They compare your cover and plans with your IG account."
        />
      )}
    </Screen>
  );
}
