import { useState } from 'react';
import { View } from 'react-native';
import type { AccountSummary, PositionSummary } from '../../../domain/account-summary';
import { spacing } from '../../../theme/layout';
import { Screen } from '../../components/Screen';
import { useApp } from '../../hooks/use-app';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import type { RootParams } from '../../navigation/routes';
import { DiscardConfirmation } from '../../common/DiscardConfirmation';
import { FiguresNotice } from '../../common/FiguresNotice';
import { PriceAxis } from './axis/PriceAxis';
import { CostSection } from './CostSection';
import { CoverSection } from './cover/CoverSection';
import { useCoverEditor } from './cover/use-cover-editor';
import { useCoverScroll } from './cover/use-cover-scroll';
import { DistancesSection } from './DistancesSection';
import { EditorFooter } from './EditorFooter';
import { ExitsSection } from './ExitsSection';
import { PositionHero } from './PositionHero';
import { PriceSection } from './PriceSection';
import { usePriceEditor } from './use-price-editor';
import { useRateEditor } from './use-rate-editor';

type EditorName = 'cover' | 'price' | 'fundingRate';

interface PositionDetailProps {
  summary: AccountSummary;
  position: PositionSummary;
  focus: RootParams['Position']['focus'];
}

/** Holds the editors, whose button is in the footer. The sections without one are memoised. */
export function PositionDetail({ summary, position, focus }: PositionDetailProps) {
  const { valuation } = position;
  const { isExample } = useApp();
  const [lastFocus, setLastFocus] = useState<EditorName>(focus ?? 'cover');
  const editors = {
    cover: useCoverEditor(position, focus === 'cover'),
    price: usePriceEditor(valuation, focus === 'price', () => setLastFocus('price')),
    fundingRate: useRateEditor(position, () => setLastFocus('fundingRate')),
  };
  const activeEditor = [editors[lastFocus], ...Object.values(editors)].find(({ isOpen }) => isOpen);
  const guard = useDiscardGuard(
    !isExample && Object.values(editors).some(({ hasChanges }) => hasChanges),
  );
  const { scrollRef, amountInputRef, handleSectionLayout } = useCoverScroll(editors.cover.isOpen);
  const editorFooter = activeEditor && <EditorFooter editor={activeEditor} />;

  return (
    <Screen
      gap={spacing.screenEdge}
      scrollRef={scrollRef}
      onRefresh={usePullToRefresh()}
      footer={guard.isConfirming ? <DiscardConfirmation guard={guard} /> : editorFooter}
    >
      <FiguresNotice />
      <PositionHero valuation={valuation} />
      <PriceSection price={valuation.price} editor={editors.price} />
      <PriceAxis position={position} />
      <View onLayout={handleSectionLayout}>
        <CoverSection
          summary={summary}
          position={position}
          editor={editors.cover}
          amountInputRef={amountInputRef}
          onFocus={() => setLastFocus('cover')}
        />
      </View>
      <DistancesSection position={position} remedy={summary.risk.remedy} />
      <ExitsSection valuation={valuation} />
      <CostSection position={position} editor={editors.fundingRate} />
    </Screen>
  );
}
