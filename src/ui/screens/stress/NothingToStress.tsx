import { useNavigation } from '@react-navigation/native';
import type { ProjectionModel } from '../../../domain/risk/projection-model';
import { EmptyState } from '../../components/EmptyState';
import { LeftOutSection } from './LeftOutSection';

export function NothingToStress({ leftOut }: Pick<ProjectionModel, 'leftOut'>) {
  const navigation = useNavigation();
  if (leftOut.positions.totalCount + leftOut.orders.totalCount > 0) {
    return (
      <>
        <EmptyState
          title="Nothing here can be tested"
          message="The app can’t work out how a move would change what you hold. It still carries risk."
        />
        <LeftOutSection leftOut={leftOut} />
      </>
    );
  }
  return (
    <EmptyState
      title="No positions to test"
      message="With a position or an order at IG, see what a fall or a rally does."
      action={{
        label: 'Plan a trade',
        onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true }),
      }}
    />
  );
}
