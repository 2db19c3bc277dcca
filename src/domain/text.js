/** Returns a comparison key that ignores letter case, character width and spacing. */
export function normalizeText(text) {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

/** Returns the `items` whose normalized text contains every word of `query`. */
export function searchItems(items, query, getNormalizedText) {
  const words = query.split(/\s+/).map(normalizeText);
  return items.filter((item) => words.every((word) => getNormalizedText(item).includes(word)));
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Converts line endings to LF, and removes lone surrogates and controls other than tab and LF. */
export function sanitizeText(text) {
  return text.replace(/\r\n?/g, '\n').replace(/[\0-\x08\x0B-\x1F\x7F\uD800-\uDFFF]/gu, '');
}
