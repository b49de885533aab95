import { useCallback, useState } from 'react';

export interface FieldText<Field extends string> {
  field: Field;
  text: string;
}

/**
 * Links fields that express one value in different units. `source` holds exactly what was typed in
 * one of them, and the caller derives the text of the others from it. Focus never changes `source`,
 * so the rounding of a derived text cannot change the value. Nor does it change any text, which
 * would collapse the selection and make typing append to the number.
 */
export function useLinkedFields<Field extends string>(
  initialSource: FieldText<Field> | null = null,
) {
  const [source, setSourceState] = useState(initialSource);
  const [focusedField, setFocusedField] = useState<Field | null>(null);
  // Captured on focus, so that a sync cannot replace the text under the caret.
  const [textAtFocus, setTextAtFocus] = useState<string | null>(null);

  /** Also for a preset or a slider. Null discards the typed text. */
  const setSource = useCallback((nextSource: FieldText<Field> | null) => {
    setSourceState(nextSource);
    setTextAtFocus(null);
  }, []);

  function getText(field: Field, derivedText: string): string {
    if (source?.field === field) return source.text;
    if (focusedField !== field) return derivedText;
    return textAtFocus ?? derivedText;
  }

  /** Returns `NumberField` props. `derivedText` has no unit, and is unused for the source field. */
  function getFieldProps(field: Field, derivedText: string) {
    return {
      value: getText(field, derivedText),
      isGrouped: true,
      onChangeText: (text: string) => setSource({ field, text }),
      onFocus: () => {
        setFocusedField(field);
        setTextAtFocus(derivedText);
      },
      onBlur: () => setFocusedField((current) => (current === field ? null : current)),
    };
  }

  return { source, setSource, getFieldProps };
}
