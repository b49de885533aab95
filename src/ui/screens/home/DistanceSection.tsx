import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ACCOUNT_SCALE_PERCENT } from '../../../domain/distance-scale';
import type { AccountRisk } from '../../../domain/risk/account-risk';
import { getDistancePercent } from '../../../domain/risk/distance';
import { formatDistanceNotes, formatSpokenDistances } from '../../../format/account-distance-notes';
import { DistanceBar } from '../../components/DistanceBar';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { DistanceFigures } from './DistanceFigures';

function AccountDistanceBar({ risk }: { risk: AccountRisk }) {
  const marginCallPercent = getDistancePercent(risk.distances.marginCall);
  if (marginCallPercent === null) return null;
  // An unknown close-out distance draws the margin-call zone to the end of the bar.
  const closeOutPercent = getDistancePercent(risk.distances.closeOut) ?? Infinity;
  return (
    <DistanceBar
      marginCallFraction={marginCallPercent / ACCOUNT_SCALE_PERCENT}
      closeOutFraction={closeOutPercent / ACCOUNT_SCALE_PERCENT}
      spokenSummary={`If all markets go against you: ${formatSpokenDistances(risk)}`}
    />
  );
}

export function DistanceSection({ risk }: { risk: AccountRisk }) {
  const navigation = useNavigation();
  const stressTest = { label: 'Stress test', onPress: () => navigation.navigate('StressTest') };
  return (
    <View>
      <SectionHeader
        title="If all markets go against you"
        action={risk.model.marketByKey.size > 0 ? stressTest : undefined}
      />
      <Stack>
        {risk.distances.marginCall.kind === 'noMargin' ? (
          <Text tone="muted">No margin is in use, so there’s no distance to show.</Text>
        ) : (
          <>
            <AccountDistanceBar risk={risk} />
            <DistanceFigures risk={risk} />
          </>
        )}
        {formatDistanceNotes(risk).map(({ text, isWarning }) => (
          <Text key={text} variant="small" tone={isWarning ? 'text' : 'muted'}>
            {text}
          </Text>
        ))}
      </Stack>
    </View>
  );
}
