import type { BulkCoverProposal } from '../../../domain/cover/bulk-cover';
import type { PositionValuation } from '../../../domain/valuation/position-valuation';
import { formatCount, formatNameList, selectNoun } from '../../../format/text';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';

interface BulkCoverNotesProps {
  proposal: BulkCoverProposal | null;
  skipped: readonly PositionValuation[];
}

export function BulkCoverNotes({ proposal, skipped }: BulkCoverNotesProps) {
  const raisedCount = proposal?.changes.filter((change) => change.isRaisedToMargin).length ?? 0;
  const skippedNames = formatNameList(skipped.map(({ position }) => position.instrument.name));
  return (
    <>
      {proposal?.fundsAfter.shortfall?.cause === 'cover' && (
        <Banner
          status="warning"
          title="That’s more than you have"
          message="Choose less cover to avoid a shortfall."
        />
      )}
      {raisedCount > 0 && (
        <Text variant="small" tone="muted">
          {`${formatCount(raisedCount, 'position is', 'positions are')} raised to IG’s margin.`}
        </Text>
      )}
      {skipped.length > 0 && (
        <Text variant="small" tone="warning">
          {`Skipped, as the exposure is unknown: ${skippedNames}. Open ${selectNoun(skipped.length, 'it', 'each one')} to enter an amount.`}
        </Text>
      )}
    </>
  );
}
