import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { negateMoney } from '../../../domain/money';
import type { StressedPosition } from '../../../domain/stress/stressed-position';
import { formatMoney, formatSignedMoney } from '../../../format/money';
import { formatUnknownReason } from '../../../format/sources';
import { formatFillKind } from '../../../format/stress-text';
import { Row } from '../../components/Row';
import type { RowTextProps } from '../../components/RowText';
import { Text } from '../../components/Text';
import { getProfitLossTone } from '../../common/position-row-content';

interface AtRiskRowProps extends RowTextProps {
  dealId: string;
  coverWarning: string | undefined;
}

/** Returns only strings, so that `AtRiskRow` skips a slider step that leaves it unchanged. */
export function describePosition(position: StressedPosition, dealText: string): AtRiskRowProps {
  const { dealId, marketName, exitKind, profitLossFromNow, profitLossFromOpening } = position;
  const coverWarning =
    position.isCoverExceeded && profitLossFromOpening.isKnown
      ? `Loses ${formatMoney(negateMoney(profitLossFromOpening.value))} from opening, more than its cover`
      : undefined;
  const detail = exitKind ? `${dealText} · ${formatFillKind(exitKind)}` : dealText;
  const row = { dealId, label: marketName, detail, coverWarning };
  if (!profitLossFromNow.isKnown) {
    return { ...row, value: 'Unknown', valueDetail: formatUnknownReason(profitLossFromNow.reason) };
  }
  if (!position.isMoved) return row;
  return {
    ...row,
    value: formatSignedMoney(profitLossFromNow.value),
    valueTone: getProfitLossTone(profitLossFromNow.value),
    valueDetail: 'from now',
  };
}

export const AtRiskRow = memo(function AtRiskRow({
  dealId,
  coverWarning,
  ...text
}: AtRiskRowProps) {
  const navigation = useNavigation();
  return (
    <Row
      {...text}
      spokenDetail={coverWarning}
      onPress={() => navigation.navigate('Position', { dealId })}
    >
      {coverWarning ? (
        <Text variant="small" tone="warning">
          {coverWarning}
        </Text>
      ) : null}
    </Row>
  );
});
