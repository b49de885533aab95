const MIN_SEARCH_TERM_LENGTH = 2;
export const MAX_SEARCH_TERM_LENGTH = 80;

export type SearchTerm = { kind: 'empty' | 'tooShort' | 'tooLong' | 'valid'; text: string };

/** Ignores case and spacing, so that one search typed in two ways costs one request. */
export function parseSearchTerm(typedText: string): SearchTerm {
  const text = typedText.replace(/\s+/g, ' ').trim().toLowerCase();
  if (text === '') return { kind: 'empty', text };
  if (text.length < MIN_SEARCH_TERM_LENGTH) return { kind: 'tooShort', text };
  return { kind: text.length > MAX_SEARCH_TERM_LENGTH ? 'tooLong' : 'valid', text };
}
