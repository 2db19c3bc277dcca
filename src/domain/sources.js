import { MAX_TITLE_LENGTH } from './limits';

const FIRST_LINE_PATTERN = new RegExp(`\\S.{0,${MAX_TITLE_LENGTH - 1}}`, 'u');
// Chinese prose has no spaces, so its punctuation also ends a URL.
const SINGLE_URL_PATTERN = /^https?:\/\/[^\s，。；！？、]+$/i;

// Failures caused by the source itself, which would fail in the same way again.
const SOURCE_ERROR_CODES = [
  'encrypted_pdf',
  'file_too_large',
  'invalid_request',
  'link_not_allowed',
  'model_refusal',
  'source_missing',
  'too_many_pages',
  'unsupported_file',
];

export function isRetryableErrorCode(errorCode) {
  return !SOURCE_ERROR_CODES.includes(errorCode);
}

export function isFileKind(sourceKind) {
  return sourceKind === 'image' || sourceKind === 'pdf';
}

export function isSingleUrl(text) {
  return SINGLE_URL_PATTERN.test(text);
}

// An image's name, such as IMG_0042.jpg, would be a worse title than the extracted one.
export function getFileTitle(sourceKind, name) {
  return sourceKind === 'pdf' ? name : null;
}

/** Returns the first non-blank line, cut to the length of a title, or null. */
export function getFirstLine(text) {
  return text?.match(FIRST_LINE_PATTERN)?.[0].trimEnd() ?? null;
}

/** Returns the title, else the first line of the source text, else null. */
export function getCaptureTitle(capture) {
  return capture.title || getFirstLine(capture.sourceText);
}
