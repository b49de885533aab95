import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { AccountSummary } from '../../../domain/account-summary';
import {
  getDefaultScope,
  partitionPositions,
  proposeBulkCover,
} from '../../../domain/cover/bulk-cover';
import { formatCount } from '../../../format/text';
import { spacing } from '../../../theme/layout';
import { FieldGroup } from '../../components/FieldGroup';
import { ListScreen } from '../../components/ListScreen';
import { NumberField } from '../../components/NumberField';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { useApp } from '../../hooks/use-app';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { COVER_PRESETS } from '../../common/cover-presets';
import { DiscardConfirmation } from '../../common/DiscardConfirmation';
import { FiguresNotice } from '../../common/FiguresNotice';
import { FundsChangeRows } from '../../common/FundsChangeRows';
import { SaveButton } from '../../common/SaveButton';
import { useCoverRatioFields } from '../../common/use-cover-ratio-fields';
import { BulkCoverNotes } from './BulkCoverNotes';
import { COVER_CHANGE_LIST_PROPS, type CoverChangeItem } from './CoverChangeRow';
import { FundsPreview } from './FundsPreview';
import { ScopeControl } from './ScopeControl';
import { useSaveCovers } from './use-save-covers';

export function BulkCoverEditor({ liveSummary }: { liveSummary: AccountSummary }) {
  const { isExample } = useApp();
  const [scope, setScope] = useState(() => getDefaultScope(liveSummary.positions));
  const fields = useCoverRatioFields();
  const { ratio } = fields;
  const isPreset = COVER_PRESETS.some(({ value }) => value === fields.coverPercent);
  const guard = useDiscardGuard(ratio !== null && !isPreset && !isExample);
  const { summary, saveChanges, isSaving } = useSaveCovers(liveSummary, guard.closeEditor);

  const { eligible, skipped, currentItems } = useMemo(() => {
    const groups = partitionPositions(summary.positions, scope);
    const items = groups.eligible.map(({ valuation, cover }) => ({ valuation, before: cover }));
    return { ...groups, currentItems: items };
  }, [summary, scope]);
  const previewRatio = useDeferredValue(ratio);
  const proposal = useMemo(
    () => previewRatio && proposeBulkCover(summary, previewRatio, scope),
    [summary, previewRatio, scope],
  );
  const countText = formatCount(eligible.length, 'position');

  function saveRatio() {
    if (!ratio) return;
    // `proposal` can lag behind the typed text, so the saved covers are calculated from `ratio`.
    saveChanges(proposeBulkCover(summary, ratio, scope).changes, `Cover set on ${countText}`);
  }

  return (
    <ListScreen<CoverChangeItem>
      {...COVER_CHANGE_LIST_PROPS}
      data={proposal?.changes ?? currentItems}
      header={
        <Stack gap={spacing.md}>
          <FiguresNotice />
          <FundsPreview before={summary.funds} after={proposal?.fundsAfter} />
          <Stack>
            <ScopeControl positions={summary.positions} scope={scope} onChange={setScope} />
            <FieldGroup error={fields.error}>
              <NumberField {...fields.coverPercentProps} />
              <NumberField {...fields.leverageProps} />
            </FieldGroup>
            <SegmentedControl
              label="Cover presets"
              options={COVER_PRESETS}
              value={fields.coverPercent}
              onChange={fields.setCoverPercent}
            />
          </Stack>
          <View>
            <FundsChangeRows
              isFreeFundsShown={false}
              before={summary.funds}
              after={proposal?.fundsAfter ?? summary.funds}
            />
          </View>
          <BulkCoverNotes proposal={proposal} skipped={skipped} />
          {eligible.length > 0 && <SectionHeader title={proposal ? 'New cover' : 'Cover now'} />}
        </Stack>
      }
      footer={
        guard.isConfirming ? (
          <DiscardConfirmation guard={guard} />
        ) : (
          <SaveButton
            label={eligible.length > 0 ? `Set cover on ${countText}` : 'No positions to set'}
            isDisabled={ratio === null || eligible.length === 0}
            isBusy={isSaving}
            onPress={saveRatio}
          />
        )
      }
    />
  );
}
