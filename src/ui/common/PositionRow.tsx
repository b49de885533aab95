import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { PositionSummary } from '../../domain/account-summary';
import { Badge } from '../components/Badge';
import { BarWithBadge } from '../components/BarWithBadge';
import { DistanceBar } from '../components/DistanceBar';
import { Row } from '../components/Row';
import { joinSpokenParts } from '../components/spoken-label';
import { Text } from '../components/Text';
import { useAppState } from '../hooks/use-app';
import { createPositionRowContent, type PositionRowContent } from './position-row-content';

const PositionRowView = memo(function PositionRowView(content: PositionRowContent) {
  const navigation = useNavigation();
  const { dealId, cover, caption, note, spokenDistance } = content;
  const bar =
    caption === null ? (
      <DistanceBar
        size="row"
        marginCallFraction={content.marginCallFraction}
        closeOutFraction={content.closeOutFraction}
        spokenSummary={spokenDistance}
      />
    ) : (
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    );
  return (
    <Row
      label={content.name}
      detail={content.deal}
      value={content.profitLoss}
      valueTone={content.profitLossTone}
      valueDetail={cover ?? 'Set cover'}
      valueDetailTone={cover === null ? 'accent' : 'muted'}
      spokenDetail={joinSpokenParts([spokenDistance, note])}
      onPress={() => navigation.navigate('Position', { dealId })}
    >
      <BarWithBadge
        bar={bar}
        badge={<Badge label={content.badgeLabel} status={content.badgeStatus} />}
      />
      {note !== '' && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </Row>
  );
});

interface PositionRowProps {
  position: PositionSummary;
  isExposureShown?: boolean;
}

/** Opens the position. Its views render again only when its visible content changes. */
export function PositionRow({ position, isExposureShown = false }: PositionRowProps) {
  const accountType = useAppState((state) => state.summary?.valuation.account.type);
  const nearCloseOutPercent = useAppState((state) => state.data.settings.nearCloseOutPercent);
  if (accountType === undefined) return null;
  const content = createPositionRowContent(position, {
    accountType,
    nearCloseOutPercent: Number(nearCloseOutPercent),
    isExposureShown,
  });
  return <PositionRowView {...content} />;
}
