import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { calculateAccountDistances } from '../../../domain/risk/account-distance';
import type { AccountRisk } from '../../../domain/risk/account-risk';
import type { Thresholds } from '../../../domain/settings';
import { formatAccountDistance } from '../../../format/distance-text';
import { formatCount } from '../../../format/text';
import { ChangeRow } from '../../components/ChangeRow';
import { SectionHeader } from '../../components/SectionHeader';
import { areThresholdsEqual } from './thresholds-form';

const ROWS = [
  { threshold: 'marginCall', label: 'To a margin call' },
  { threshold: 'closeOut', label: 'To close-out' },
] as const;

function formatSubtitle({ distances, leftOut }: AccountRisk): string {
  if (distances.marginCall.kind === 'noMargin')
    return 'No margin is in use, so there is no distance yet.';
  const { totalCount } = leftOut.positions;
  const leftOutText = totalCount > 0 ? ` Leaves out ${formatCount(totalCount, 'position')}.` : '';
  return `If all your markets move against you.${leftOutText}`;
}

export function DistancePreview({ risk, ...typed }: { risk: AccountRisk } & Thresholds) {
  // The distances follow at a lower priority, so that solving them cannot delay a keystroke.
  const marginCallPercent = useDeferredValue(typed.marginCallPercent);
  const closeOutPercent = useDeferredValue(typed.closeOutPercent);
  const distances = useMemo(() => {
    const thresholds = { marginCallPercent, closeOutPercent };
    return areThresholdsEqual(thresholds, risk.thresholds)
      ? risk.distances
      : calculateAccountDistances(risk.model, thresholds);
  }, [risk, marginCallPercent, closeOutPercent]);
  return (
    <View>
      <SectionHeader title="Your distances" subtitle={formatSubtitle(risk)} />
      {ROWS.map(({ threshold, label }) => (
        <ChangeRow
          key={threshold}
          label={label}
          before={
            formatAccountDistance(risk.distances[threshold], threshold, risk.isEstimate).figure
          }
          after={formatAccountDistance(distances[threshold], threshold, risk.isEstimate).figure}
          afterTone={distances[threshold].kind === 'atThreshold' ? 'loss' : undefined}
        />
      ))}
    </View>
  );
}
