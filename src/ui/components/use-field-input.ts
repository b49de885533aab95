import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { useColors } from '../../theme/use-colors';

export interface FieldInputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  ref?: Ref<TextInput | null>;
}

/** The focus state and `TextInput` props that `TextField` and `NumberField` share. */
export function useFieldInput({ label, ref, onFocus, onBlur, ...overrides }: FieldInputProps) {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const inputProps: TextInputProps = {
    'aria-label': label,
    autoCapitalize: 'none',
    autoCorrect: false,
    cursorColor: colors.accent,
    placeholderTextColor: colors.muted,
    underlineColorAndroid: 'transparent',
    style: [styles.input, { color: colors.text }],
    onFocus: (event) => {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: (event) => {
      setIsFocused(false);
      onBlur?.(event);
    },
    ...overrides,
  };
  return { inputRef, inputProps, isFocused, focusInput: () => inputRef.current?.focus() };
}

const styles = StyleSheet.create({
  // `FieldFrame` draws the focus ring.
  input: {
    padding: 0,
    includeFontPadding: false,
    textAlignVertical: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
