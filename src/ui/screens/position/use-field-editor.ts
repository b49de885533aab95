import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { ParsedText } from '../../../format/typed-number';
import { useSave } from '../../hooks/use-save';
import { getVisibleError, type Editor } from './editor';

interface FieldEditorOptions<T> {
  /** False while the position has no such field. */
  isAvailable: boolean;
  isInitiallyOpen: boolean;
  onFocus: () => void;
  savedText: string;
  saveLabel: string;
  parseText: (text: string) => ParsedText<T>;
  writeValue: (value: T) => Promise<void>;
}

export interface FieldEditor<T> extends Editor {
  /** The valid typed value, or null. */
  value: T | null;
  open: () => void;
  fieldProps: {
    value: string;
    error: string | undefined;
    autoFocus: boolean;
    onFocus: () => void;
    onChangeText: (text: string) => void;
  };
}

/** The state of an editor with a single number field. */
export function useFieldEditor<T>(options: FieldEditorOptions<T>): FieldEditor<T> {
  const { isAvailable, isInitiallyOpen, savedText, saveLabel, parseText, writeValue } = options;
  const { save, isSaving } = useSave();
  const [typedText, setTypedText] = useState(isInitiallyOpen ? savedText : null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const text = typedText ?? savedText;
  const result = parseText(text);
  const isOpen = isAvailable && typedText !== null;

  const open = () => setTypedText(text);

  function close() {
    Keyboard.dismiss();
    setTypedText(null);
    setIsSubmitted(false);
  }

  return {
    isOpen,
    hasChanges: isOpen && text !== savedText,
    isSaving,
    saveLabel,
    value: result.isValid ? result.value : null,
    open,
    close,
    submit: () => {
      setIsSubmitted(true);
      if (result.isValid) save(() => writeValue(result.value), close);
    },
    fieldProps: {
      value: text,
      error: isOpen ? getVisibleError(text, result, isSubmitted) : undefined,
      autoFocus: isOpen,
      onFocus: () => {
        open();
        options.onFocus();
      },
      onChangeText: (nextText) => {
        setTypedText(nextText);
        setIsSubmitted(false);
      },
    },
  };
}
