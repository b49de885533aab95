import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { useGroupedText } from './use-grouped-text';

function useField(initialText) {
  const [text, setText] = useState(initialText);
  const resolveEdit = useGroupedText(text);
  return { text, editText: (editedText) => setText(resolveEdit(editedText)) };
}

/** Applies each of `keys` at the end of the text, where "<" is a backspace. */
function pressKeys(initialText, keys) {
  const { result } = renderHook(() => useField(initialText));
  for (const key of keys) {
    const { text, editText } = result.current;
    act(() => editText(key === '<' ? text.slice(0, -1) : text + key));
  }
  return result.current.text;
}

test.each([
  ['1250,5<', '1250,'],
  ['12,50<', '12,5'],
  ['0,5<', '0,'],
  ['12,500<', '12,50'],
  ['12,5000<<', '12,50'],
])('the typed comma of "%s" stays', (keys, expectedText) => {
  expect(pressKeys('', keys)).toBe(expectedText);
});

test('a backspace removes the separator that the app wrote', () => {
  expect(pressKeys('4,000', '<')).toBe('400');
});

test('a comma typed after the app’s separator has gone stays', () => {
  expect(pressKeys('4,000', '<,500<')).toBe('400,50');
});

test('the app’s separator is still removed after an edit that kept it in position', () => {
  const { result } = renderHook(() => useField('4,000'));
  act(() => result.current.editText('14,000'));
  act(() => result.current.editText('14,00'));
  expect(result.current.text).toBe('1400');
});
