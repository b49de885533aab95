import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatCount } from '../../../format/text';
import { EmptyState } from '../../components/EmptyState';
import { FiguresNotice } from '../../common/FiguresNotice';

/** An account whose only positions are unreadable is not shown as empty. */
export function NoPositions({ unreadableCount }: { unreadableCount: number }) {
  const navigation = useNavigation();
  const openPlan = () => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
  return (
    <>
      <FiguresNotice />
      {unreadableCount > 0 ? (
        <EmptyState
          icon={TriangleAlert}
          title={`${formatCount(unreadableCount, 'position')} couldn’t be read`}
          message="IG’s reply was incomplete. Check your positions at IG."
          action={{
            label: 'See what’s affected',
            onPress: () => navigation.navigate('UnreadableRows'),
          }}
        />
      ) : (
        <EmptyState
          title="No open positions"
          message="Positions you open at IG appear here."
          action={{ label: 'Plan a trade', onPress: openPlan }}
        />
      )}
    </>
  );
}
