export const ESTIMATE_NOTE = 'An estimate: a live price or a margin is missing.';

/** "≈12.5%" for an estimate, else `text` unchanged. */
export function markEstimate(text: string, isEstimate: boolean): string {
  return isEstimate ? `≈${text}` : text;
}
