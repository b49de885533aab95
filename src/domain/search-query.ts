/** True when `text` contains every word of `query`, in any case. An empty `query` matches. */
export function matchesQuery(text: string, query: string): boolean {
  const lowerCaseText = text.toLowerCase();
  const words = query.toLowerCase().split(/\s+/);
  return words.every((word) => lowerCaseText.includes(word));
}
