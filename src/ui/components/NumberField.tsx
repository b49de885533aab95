import Diff from 'lucide-react-native/icons/diff';
import { useContext } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { getMaxFontScale, typography } from '../../theme/typography';
import { FieldFrame } from './FieldFrame';
import { IsInFieldGroupContext } from './FieldGroup';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useFieldInput, type FieldInputProps } from './use-field-input';
import { useFocusSelection } from './use-focus-selection';
import { useGroupedText } from './use-grouped-text';

interface NumberFieldProps extends FieldInputProps, FieldMessageProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Units around the text, such as "£" and "%". They are not part of `value`. */
  prefix?: string;
  suffix?: string;
  /** In a `FieldGroup`, a large field takes a line of its own. */
  size?: 'compact' | 'large';
  /** Adds a ± button, because the iOS decimal keypad has no minus key. */
  isSigned?: boolean;
  /** The app can write `value` with group separators. The default is true for an amount. */
  isGrouped?: boolean;
  /** Marks the field whose `error` the enclosing `FieldGroup` shows. */
  isInvalid?: boolean;
}

/** Longer text is shown in the compact size, so that a 9-digit amount fits at 320 points. */
const MAX_LARGE_TEXT_LENGTH = 9;
/** From this window width, three compact fields have equal widths. */
const REGULAR_WINDOW_WIDTH = 375;

function toggleSign(text: string): string {
  const unsignedText = text.replace(/^\s*[-−+]/, '');
  return /^\s*[-−]/.test(text) ? unsignedText : `−${unsignedText}`;
}

export function NumberField({
  prefix = '',
  suffix = '',
  size = 'compact',
  isSigned = false,
  isGrouped = prefix !== '',
  isInvalid = false,
  error,
  hint,
  ...fieldProps
}: NumberFieldProps) {
  const { inputRef, inputProps, isFocused, focusInput } = useFieldInput(fieldProps);
  const { width: windowWidth } = useWindowDimensions();
  const { label, value, onChangeText, placeholder = '0' } = fieldProps;
  const { selectionProps, selectText } = useFocusSelection(value);
  const resolveGroupedEdit = useGroupedText(value);
  const variant =
    size === 'large' && value.length <= MAX_LARGE_TEXT_LENGTH ? 'largeField' : 'field';
  const { fontFamily, fontSize, letterSpacing } = typography[variant];
  const isInGroup = useContext(IsInFieldGroupContext);
  const unitTone = value ? 'text' : 'muted';
  // Pasted text can already contain a unit.
  const visiblePrefix = value.includes(prefix) ? '' : prefix;
  const visibleSuffix = value.includes(suffix) ? '' : suffix;

  function changeText(text: string) {
    onChangeText(isGrouped ? resolveGroupedEdit(text) : text);
  }

  return (
    <View style={isInGroup && styles[size]}>
      <FieldFrame
        label={label}
        isFocused={isFocused}
        isInvalid={isInvalid || Boolean(error)}
        onPress={focusInput}
      >
        <View style={windowWidth >= REGULAR_WINDOW_WIDTH && styles.regularWidth}>
          {/* An invisible copy of the text sizes the field and positions the suffix. */}
          <View aria-hidden style={[styles.sizingLine, isSigned && styles.signedLine]}>
            <Text variant={variant} numberOfLines={1} style={styles.invisibleText}>
              {visiblePrefix + (value || placeholder)}
            </Text>
            <Text variant={variant} tone={unitTone}>
              {visibleSuffix}
            </Text>
          </View>
          <View style={[StyleSheet.absoluteFill, styles.inputLine]}>
            <Text aria-hidden variant={variant} tone={unitTone}>
              {visiblePrefix}
            </Text>
            <TextInput
              ref={inputRef}
              inputMode="decimal"
              // On iOS this adds a native Done bar above the decimal keypad.
              returnKeyType="done"
              placeholder={placeholder}
              accessibilityHint={prefix + suffix}
              maxFontSizeMultiplier={getMaxFontScale(variant)}
              {...selectionProps}
              {...inputProps}
              onChangeText={changeText}
              onFocus={(event) => {
                selectText();
                inputProps.onFocus?.(event);
              }}
              style={[inputProps.style, styles.input, { fontFamily, fontSize, letterSpacing }]}
            />
            {isSigned && (
              <IconButton
                icon={Diff}
                label={`Change the sign of ${label}`}
                color="accent"
                isAtRightEdge
                onPress={() => changeText(toggleSign(value))}
              />
            )}
          </View>
        </View>
      </FieldFrame>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { flexGrow: 1, maxWidth: '100%' },
  large: { width: '100%' },
  regularWidth: { minWidth: 76 },
  // No child may grow: Yoga would then give the field the whole width of its group.
  sizingLine: { flexDirection: 'row', paddingVertical: spacing.sm },
  signedLine: { paddingRight: MIN_TOUCH_SIZE },
  invisibleText: { flexShrink: 1, opacity: 0, paddingRight: 1 },
  inputLine: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
});
