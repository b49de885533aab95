import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccountRisk } from '../../../domain/risk/account-risk';
import { formatMarginLevel, formatPercent } from '../../../format/ratios';
import { spacing } from '../../../theme/layout';
import { Icon } from '../../components/Icon';
import { RowFrame } from '../../components/RowFrame';
import { SplitLine } from '../../components/SplitLine';
import { Text } from '../../components/Text';
import { ExplainButton } from '../../common/ExplainButton';

const TONE_BY_STATE = { fine: 'text', marginCall: 'warning', closeOut: 'loss' } as const;

function MarginExplanation({ equityUsedPercent }: Pick<AccountRisk, 'equityUsedPercent'>) {
  const figure = equityUsedPercent === null ? '' : ` (${formatPercent(equityUsedPercent, 1)})`;
  return (
    <View style={styles.explanation}>
      <Text variant="small">
        {`Equity divided by margin: higher is safer. IG shows the reverse, as equity used${figure}.`}
      </Text>
      <Text variant="small">
        IG doesn’t ring-fence cover. It calls and closes the account as a whole.
      </Text>
      <SplitLine
        start={<ExplainButton topic="margin" label="About margin" />}
        end={<ExplainButton topic="distances" label="About distances" />}
      />
    </View>
  );
}

/** Expands into a short explanation of the margin level. */
export function MarginLevelRow({ risk }: { risk: AccountRisk }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { marginLevelPercent } = risk.model.valuation;
  const level =
    marginLevelPercent === null ? 'No margin in use' : formatMarginLevel(marginLevelPercent);
  return (
    <>
      <RowFrame
        spokenLabel={`Margin level now, ${level}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <SplitLine
          start={
            <View style={styles.label}>
              <Text tone="muted" style={styles.labelText}>
                Margin level now
              </Text>
              <Icon icon={isExpanded ? ChevronUp : Info} color="muted" size={16} />
            </View>
          }
          end={
            <Text tone={TONE_BY_STATE[risk.state]} weight="medium" align="right" isTabular>
              {level}
            </Text>
          }
        />
      </RowFrame>
      {isExpanded && <MarginExplanation equityUsedPercent={risk.equityUsedPercent} />}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labelText: { flexShrink: 1 },
  explanation: { gap: spacing.sm },
});
