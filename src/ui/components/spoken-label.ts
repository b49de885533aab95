/** Joins the parts that are present into one sentence for a screen reader. */
export function joinSpokenParts(parts: readonly (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
