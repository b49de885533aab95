import type { ParsedText } from '../../../format/typed-number';
import type { Action } from '../../components/action';

/** What the screen's footer needs from each of its editors. */
export interface Editor {
  isOpen: boolean;
  hasChanges: boolean;
  isSaving: boolean;
  saveLabel: string;
  submit: () => void;
  /** Discards the typed text. */
  close: () => void;
  removeAction?: Action;
}

/** Matches text such as "", "−", "0." and "1,", which the next keystroke can make valid. */
const INCOMPLETE_NUMBER_PATTERN = /^[-−0.,\s]*$|[.,]$/;

/** Returns the error to show. That of an incomplete number waits until `isSubmitted`. */
export function getVisibleError(
  text: string,
  result: ParsedText<unknown>,
  isSubmitted: boolean,
): string | undefined {
  if (result.isValid) return undefined;
  return isSubmitted || !INCOMPLETE_NUMBER_PATTERN.test(text) ? result.message : undefined;
}
