import type { PositionSummary } from '../../../domain/account-summary';
import { selectPositionsInScope, type CoverScope } from '../../../domain/cover/bulk-cover';
import { formatCount } from '../../../format/text';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';

interface ScopeControlProps {
  positions: readonly PositionSummary[];
  scope: CoverScope;
  onChange: (scope: CoverScope) => void;
}

/** Offers the choice of scope only when the two differ, and says what would be overwritten. */
export function ScopeControl({ positions, scope, onChange }: ScopeControlProps) {
  const uncoveredCount = selectPositionsInScope(positions, 'uncovered').length;
  const coveredCount = positions.length - uncoveredCount;
  const hasChoice = coveredCount > 0 && (uncoveredCount > 0 || scope === 'uncovered');
  return (
    <>
      {hasChoice && (
        <SegmentedControl
          label="Positions to set"
          options={[
            { value: 'uncovered', label: `${uncoveredCount} without cover` },
            { value: 'all', label: `All ${positions.length}` },
          ]}
          value={scope}
          onChange={onChange}
        />
      )}
      <Text variant="small" tone="muted">
        {scope === 'all' && coveredCount > 0
          ? `This replaces the cover on ${formatCount(coveredCount, 'position')}.`
          : 'Choose how much of each exposure to set aside.'}
      </Text>
    </>
  );
}
