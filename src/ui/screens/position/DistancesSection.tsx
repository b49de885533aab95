import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';
import { View } from 'react-native';
import type { PositionSummary } from '../../../domain/account-summary';
import type { PositionDistance } from '../../../domain/risk/distance';
import type { PositionRisk } from '../../../domain/risk/position-risk';
import type { MarginCallRemedy } from '../../../domain/risk/remedy';
import { formatPlainNumber } from '../../../format/digits';
import {
  formatPositionDistance,
  formatThresholdName,
  type ThresholdName,
} from '../../../format/distance-text';
import { ESTIMATE_NOTE } from '../../../format/estimate';
import { formatMoney } from '../../../format/money';
import { formatPrice, roundTriggerPrice } from '../../../format/prices';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { useShowToast } from '../../components/ToastProvider';
import { useApp } from '../../hooks/use-app';
import { Footnote } from './Footnote';

const TONE_BY_THRESHOLD = { marginCall: 'warning', closeOut: 'loss' } as const;

function DistanceRow({
  position,
  threshold,
}: {
  position: PositionSummary;
  threshold: ThresholdName;
}) {
  const { clipboard } = useApp().services;
  const showToast = useShowToast();
  const { risk, valuation } = position;
  const distance = risk[threshold];
  const label = formatThresholdName(threshold);
  const { figure, caption } = formatPositionDistance(distance, threshold, risk.isEstimate);
  if (distance.kind !== 'reachable') {
    const tone = distance.kind === 'atThreshold' ? TONE_BY_THRESHOLD[threshold] : 'muted';
    return <Row label={label} detail={caption} value={figure} valueTone={tone} />;
  }

  const price = roundTriggerPrice(
    distance.triggerPrice,
    valuation.price.value,
    valuation.terms.scalingFactor,
  );
  const copyPrice = () =>
    void clipboard.writeText(formatPlainNumber(price)).then(
      () =>
        showToast({ message: `Copied ${formatPrice(price)}. Paste it into a price alert at IG.` }),
      () => showToast({ message: 'The price couldn’t be copied.' }),
    );
  return (
    <Row
      label={label}
      detail={`At ${formatPrice(price)}`}
      value={figure}
      valueDetail={caption}
      trailing={<Icon icon={Copy} color="accent" size={16} />}
      spokenDetail="Copy price"
      onPress={copyPrice}
    />
  );
}

const isStopFirst = (distance: PositionDistance) =>
  distance.kind === 'reachable' && distance.isStopFirst;

function listNotes({ marginCall, closeOut, isHedged, isEstimate }: PositionRisk): string[] {
  const notes: string[] = [];
  if (isStopFirst(marginCall)) notes.push('Your stop comes first, unless the price gaps.');
  else if (isStopFirst(closeOut))
    notes.push('Your stop comes before close-out, unless the price gaps.');
  if (isHedged) notes.push('You hold this market both ways. These figures count both sides.');
  if (isEstimate) notes.push(ESTIMATE_NOTE);
  if (marginCall.kind === 'reachable' || closeOut.kind === 'reachable') {
    notes.push('A closed app can’t warn you. Copy a price to set an alert at IG.');
  }
  return notes;
}

interface DistancesSectionProps {
  position: PositionSummary;
  remedy: MarginCallRemedy | null;
}

export const DistancesSection = memo(function DistancesSection({
  position,
  remedy,
}: DistancesSectionProps) {
  const navigation = useNavigation();
  const { dealId, risk } = position;
  const stressTestAction = {
    label: 'Stress test',
    onPress: () => navigation.navigate('StressTest', { dealId }),
  };
  return (
    <View>
      <SectionHeader
        title="If only this market moves"
        action={risk.closeOut.kind === 'unknown' ? undefined : stressTestAction}
      />
      <DistanceRow position={position} threshold="marginCall" />
      <DistanceRow position={position} threshold="closeOut" />
      <Stack>
        {remedy && (
          <Footnote
            text={`A deposit of ${formatMoney(remedy.deposit)} would end the margin call.`}
            tone="warning"
          />
        )}
        {listNotes(risk).map((note) => (
          <Footnote key={note} text={note} />
        ))}
      </Stack>
    </View>
  );
});
