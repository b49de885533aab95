import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { AccountSummary } from '../../../domain/account-summary';
import { formatAllLabel } from '../../../format/text';
import { SectionHeader } from '../../components/SectionHeader';
import { PositionRow } from '../../common/PositionRow';

const MAX_ROW_COUNT = 2;

export function ClosestPositions({ summary: { positions, risk } }: { summary: AccountSummary }) {
  const navigation = useNavigation();
  if (positions.length === 0) return null;
  // Positions with an unknown distance sort first, and are not known to be the closest.
  const closestIndex = positions.findIndex(({ dealId }) => dealId === risk.closestPosition?.dealId);
  const startIndex = Math.max(closestIndex, 0);
  const isRanked = closestIndex >= 0;
  return (
    <View>
      <SectionHeader
        title={isRanked ? 'Closest to close-out' : 'Your positions'}
        subtitle={isRanked ? 'If only that market moves' : undefined}
        action={{
          label: formatAllLabel(positions.length),
          onPress: () => navigation.navigate('Tabs', { screen: 'Positions' }),
        }}
      />
      {positions.slice(startIndex, startIndex + MAX_ROW_COUNT).map((position) => (
        <PositionRow key={position.dealId} position={position} />
      ))}
    </View>
  );
}
