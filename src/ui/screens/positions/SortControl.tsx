import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PositionSortKey } from '../../../domain/position-sort';
import { spacing } from '../../../theme/layout';
import { Chip, ChipGroup } from '../../components/Chip';
import { LinkButton } from '../../components/LinkButton';
import { SplitLine } from '../../components/SplitLine';
import { Text } from '../../components/Text';

const LABELS_BY_SORT_KEY: Record<PositionSortKey, { short: string; full: string }> = {
  closeOut: { short: 'Close-out', full: 'Nearest close-out' },
  profitLoss: { short: 'P/L', full: 'Worst P/L' },
  cover: { short: 'Cover', full: 'Lowest cover %' },
  exposure: { short: 'Exposure', full: 'Largest exposure' },
};

const SORT_KEYS = Object.keys(LABELS_BY_SORT_KEY) as PositionSortKey[];

interface SortControlProps {
  sortKey: PositionSortKey;
  onChange: (sortKey: PositionSortKey) => void;
}

/** Says which distance the rows show, beside a link that expands into the sort options. */
export function SortControl({ sortKey, onChange }: SortControlProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const labels = LABELS_BY_SORT_KEY[sortKey];
  return (
    <View style={styles.control}>
      <SplitLine
        isStartWrappable
        start={
          <Text variant="small" tone="muted">
            {sortKey === 'closeOut' ? 'If only that market moves' : 'Close-out if it moves alone'}
          </Text>
        }
        end={
          <LinkButton
            label={labels.short}
            spokenLabel={`Sorted by ${labels.full}. Change`}
            icon={isExpanded ? ChevronUp : ChevronDown}
            align="right"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      />
      {isExpanded && (
        <View style={styles.options}>
          <ChipGroup label="Sort by">
            {SORT_KEYS.map((key) => (
              <Chip
                key={key}
                label={LABELS_BY_SORT_KEY[key].full}
                isSelected={key === sortKey}
                onPress={() => {
                  onChange(key);
                  setIsExpanded(false);
                }}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingTop: spacing.xs },
  options: { paddingBottom: spacing.sm },
});
