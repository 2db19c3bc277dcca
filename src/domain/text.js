/** Returns a comparison key that ignores letter case, character width and spacing. */
export function normalizeText(text) {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Converts line endings to LF, and removes lone surrogates and controls other than tab and LF. */
export function sanitizeText(text) {
  return text.replace(/\r\n?/g, '\n').replace(/[\0-\x08\x0B-\x1F\x7F\uD800-\uDFFF]/gu, '');
}
