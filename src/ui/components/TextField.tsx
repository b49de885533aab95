import { StyleSheet, TextInput, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { fontFamilies, getMaxFontScale, typography } from '../../theme/typography';
import type { Action } from './action';
import { FieldFrame } from './FieldFrame';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { LinkButton } from './LinkButton';
import { useFieldInput, type FieldInputProps } from './use-field-input';

interface TextFieldProps extends FieldInputProps, FieldMessageProps {
  /** A link at the right edge, such as "Paste" or "Show". */
  action?: Action;
  /** Shows `label` as the placeholder, as a search field does. */
  isLabelHidden?: boolean;
}

export function TextField({ error, hint, action, isLabelHidden, ...fieldProps }: TextFieldProps) {
  const { inputRef, inputProps, isFocused, focusInput } = useFieldInput(fieldProps);
  const { label } = fieldProps;
  return (
    <View>
      <FieldFrame
        label={isLabelHidden ? undefined : label}
        isFocused={isFocused}
        isInvalid={Boolean(error)}
        onPress={focusInput}
      >
        <View style={styles.line}>
          <TextInput
            ref={inputRef}
            placeholder={isLabelHidden ? label : undefined}
            maxFontSizeMultiplier={getMaxFontScale('body')}
            {...inputProps}
            style={[inputProps.style, styles.input]}
          />
          {action && <LinkButton {...action} align="right" />}
        </View>
      </FieldFrame>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // No `lineHeight`: on iOS it shifts the text of a single-line input downwards.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
  },
});
