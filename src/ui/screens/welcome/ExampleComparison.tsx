import { subtract } from 'dinero.js';
import { useStore } from 'zustand';
import { convertMoneyToNumber } from '../../../domain/money';
import { formatShortMoney } from '../../../format/money';
import type { Tone } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { useExampleControls } from '../../app/example-context';
import { SplitLine } from '../../components/SplitLine';
import { Stack } from '../../components/Stack';
import { StackedBar } from '../../components/StackedBar';
import { Text } from '../../components/Text';

const BAR_HEIGHT = 28;

function BarLabel({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <SplitLine
      isStartWrappable
      start={
        <Text variant="small" tone="muted">
          {label}
        </Text>
      }
      end={
        <Text variant="small" weight="medium" tone={tone} isTabular>
          {value}
        </Text>
      }
    />
  );
}

/** Compares IG's available funds with what is free to trade, in the worked example. */
export function ExampleComparison() {
  const summary = useStore(useExampleControls().exampleApp.state, (state) => state.summary);
  if (!summary) return null;
  const { available } = summary.valuation;
  const { freeFunds } = summary.funds;
  return (
    <Stack gap={spacing.xl}>
      <Stack>
        <BarLabel label="IG says available" value={formatShortMoney(available)} />
        <StackedBar
          height={BAR_HEIGHT}
          segments={[{ value: 1, color: 'neutral' }]}
          spokenSummary="All of the money that IG says is available"
        />
      </Stack>
      <Stack>
        <BarLabel
          label="After backing your positions"
          value={formatShortMoney(freeFunds)}
          tone="accent"
        />
        <StackedBar
          height={BAR_HEIGHT}
          segments={[
            { value: convertMoneyToNumber(subtract(available, freeFunds)), color: 'cover' },
            { value: convertMoneyToNumber(freeFunds), color: 'accent' },
          ]}
          spokenSummary="The same money, split into set aside and free to trade"
        />
        <Text variant="caption" tone="muted">
          From the worked example
        </Text>
      </Stack>
    </Stack>
  );
}
