/** Folds character width and letter case, so that `１Ｆ` equals `1f`. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim();
}

/** Returns a predicate that is true when its `values` together contain every word of `query`. */
export function createSearchMatcher(query: string): (values: (string | null)[]) => boolean {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (values) => {
    const text = normalizeText(values.join(' '));
    return words.every((word) => text.includes(word));
  };
}
