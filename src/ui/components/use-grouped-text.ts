import { useState } from 'react';
import { isGroupedNumber, removeMisplacedSeparators } from './group-separators';

/**
 * Returns a function that maps an edit of `value` to the field's next text. It removes only group
 * separators that the app wrote. A typed comma always stays, because it can be a decimal comma.
 */
export function useGroupedText(value: string): (editedText: string) => string {
  const [typedText, setTypedText] = useState<string | null>(null);
  const hasAppSeparators = value !== typedText && isGroupedNumber(value);
  return (editedText) => {
    const nextText = hasAppSeparators ? removeMisplacedSeparators(value, editedText) : editedText;
    setTypedText(hasAppSeparators && isGroupedNumber(nextText) ? null : nextText);
    return nextText;
  };
}
