import { useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';

/**
 * Selects a number on focus, so that typing replaces it. A sign without digits stays unselected,
 * because it is the start of the number. Call `selectText` from `onFocus`.
 */
export function useFocusSelection(text: string) {
  const [selectedText, setSelectedText] = useState<string | null>(null);
  const isSignOnly = /^[-−+]$/.test(text);

  const selectionProps: TextInputProps = {
    // Android applies this again at the first layout after focus. The field widens as it is typed
    // in, so the next digit would replace those before it.
    selectTextOnFocus: !isSignOnly && Platform.OS !== 'android',
    // iOS needs `selection` too: it applies `selectTextOnFocus` to `focus()`, and not to a tap.
    ...(selectedText === text && {
      selection: { start: isSignOnly ? text.length : 0, end: text.length },
      onSelectionChange: () => setSelectedText(null),
    }),
  };
  // Without this, typing the original number again would select it again.
  if (selectedText !== null && selectedText !== text) setSelectedText(null);

  return { selectionProps, selectText: () => setSelectedText(text) };
}
