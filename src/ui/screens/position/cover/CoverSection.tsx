import type { Ref } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import type { AccountSummary, PositionSummary } from '../../../../domain/account-summary';
import { getCoverBase } from '../../../../domain/cover/cover-valuation';
import { formatTrimmedMoney, getCurrencySymbol } from '../../../../format/money';
import { FieldGroup } from '../../../components/FieldGroup';
import { NumberField } from '../../../components/NumberField';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { Footnote } from '../Footnote';
import { formatCoverFields, type CoverField } from './cover-fields';
import { CoverNotes } from './CoverNotes';
import { CoverPicker } from './CoverPicker';
import { CoverPreview } from './CoverPreview';
import type { CoverEditor } from './use-cover-editor';

/** In a shorter window, a large amount field would push the preview under the keyboard. */
const MIN_LARGE_FIELD_WINDOW_HEIGHT = 750;

interface CoverSectionProps {
  summary: AccountSummary;
  position: PositionSummary;
  editor: CoverEditor;
  amountInputRef: Ref<TextInput | null>;
  onFocus: () => void;
}

export function CoverSection({
  summary,
  position,
  editor,
  amountInputRef,
  onFocus,
}: CoverSectionProps) {
  const { valuation } = position;
  const { fields, cover, error, isOpen } = editor;
  const isTallWindow = useWindowDimensions().height >= MIN_LARGE_FIELD_WINDOW_HEIGHT;
  const exposure = getCoverBase(valuation);
  const derivedTexts = formatCoverFields(cover);

  function getFieldProps(field: CoverField) {
    const linkedProps = fields.getFieldProps(field, derivedTexts[field]);
    return {
      ...linkedProps,
      isInvalid: error !== undefined && fields.source?.field === field,
      onFocus: () => {
        linkedProps.onFocus();
        editor.open();
        onFocus();
      },
    };
  }

  return (
    <View>
      <SectionHeader
        title="Money behind it"
        note={isOpen && exposure ? `Exposure ${formatTrimmedMoney(exposure)}` : undefined}
      />
      <Stack>
        <FieldGroup error={error}>
          <NumberField
            ref={amountInputRef}
            label="Amount"
            prefix={getCurrencySymbol(valuation.terms.accountCurrency)}
            size={isOpen && isTallWindow ? 'large' : 'compact'}
            autoFocus={isOpen}
            {...getFieldProps('amount')}
          />
          {exposure && (
            <>
              <NumberField label="Cover" suffix="%" {...getFieldProps('coverPercent')} />
              <NumberField
                label="Leverage"
                suffix={cover || fields.source?.field === 'leverage' ? '×' : ''}
                placeholder="–"
                {...getFieldProps('leverage')}
              />
            </>
          )}
        </FieldGroup>
        {isOpen && (
          <CoverPreview summary={summary} position={position} nextCover={cover}>
            {exposure && <CoverPicker valuation={valuation} editor={editor} />}
          </CoverPreview>
        )}
        {cover && <CoverNotes valuation={valuation} cover={cover} />}
        {!cover && !isOpen && (
          <Footnote text="No cover yet. Money you set aside stops counting as free to trade." />
        )}
        {!exposure && <Footnote text="Without a known exposure, cover is an amount only." />}
      </Stack>
    </View>
  );
}
