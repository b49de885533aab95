import Diff from 'lucide-react-native/icons/diff';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { getMaxFontScale, typography } from '../../theme/typography';
import { FieldFrame } from './FieldFrame';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useFieldInput, type FieldInputProps } from './use-field-input';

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
  /** Marks the field whose `error` the enclosing `FieldGroup` shows. */
  isInvalid?: boolean;
}

/** Longer text is shown in the compact size, so that a 9-digit amount fits at 320 points. */
const MAX_LARGE_TEXT_LENGTH = 7;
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
  isInvalid = false,
  error,
  hint,
  ...fieldProps
}: NumberFieldProps) {
  const { inputRef, inputProps, isFocused, focusInput } = useFieldInput(fieldProps);
  const { width: windowWidth } = useWindowDimensions();
  const { label, value, onChangeText, placeholder = '0' } = fieldProps;
  const variant =
    size === 'large' && value.length <= MAX_LARGE_TEXT_LENGTH ? 'largeField' : 'field';
  const { fontFamily, fontSize, letterSpacing } = typography[variant];
  const unitTone = value ? 'text' : 'muted';

  const signButton = (
    <IconButton
      icon={Diff}
      label={`Change the sign of ${label}`}
      color="accent"
      isAtRightEdge
      onPress={() => onChangeText(toggleSign(value))}
    />
  );

  return (
    <View style={size === 'large' ? styles.large : styles.compact}>
      <FieldFrame
        label={label}
        isFocused={isFocused}
        isInvalid={isInvalid || Boolean(error)}
        onPress={focusInput}
        trailing={isSigned && signButton}
      >
        <View
          style={[
            styles.line,
            size === 'large' && styles.largeLine,
            windowWidth >= REGULAR_WINDOW_WIDTH && styles.regularLine,
          ]}
        >
          {/* Pasted text can already contain the unit. */}
          <Text aria-hidden variant={variant} tone={unitTone}>
            {value.includes(prefix) ? '' : prefix}
          </Text>
          <View style={styles.inputArea}>
            {/* An invisible copy of the text sizes the field and positions the suffix. */}
            <Text aria-hidden variant={variant} numberOfLines={1} style={styles.sizer}>
              {value || placeholder}
            </Text>
            <Text aria-hidden variant={variant} tone={unitTone}>
              {value.includes(suffix) ? '' : suffix}
            </Text>
            <TextInput
              ref={inputRef}
              inputMode="decimal"
              // On iOS this adds a native Done bar above the decimal keypad.
              returnKeyType="done"
              selectTextOnFocus
              placeholder={placeholder}
              accessibilityHint={prefix + suffix}
              maxFontSizeMultiplier={getMaxFontScale(variant)}
              {...inputProps}
              style={[inputProps.style, styles.input, { fontFamily, fontSize, letterSpacing }]}
            />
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
  line: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  regularLine: { minWidth: 76 },
  largeLine: { minHeight: 58 },
  inputArea: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  sizer: { flexShrink: 1, opacity: 0, paddingRight: 2 },
  input: { position: 'absolute', top: 0, bottom: 0, left: 0, width: '100%' },
});
