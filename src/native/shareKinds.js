import { isSingleUrl } from '../domain/sources';

// The iOS extension reports HEIC, and some Android apps any file, as application/octet-stream.
const IMAGE_EXTENSION_PATTERN = /\.(avif|hei[cf]|jpe?g|png|webp)$/i;
const PDF_EXTENSION_PATTERN = /\.pdf$/i;

export const EMPTY_SHARE_ITEM = {
  uri: null,
  name: null,
  text: null,
  url: null,
  contentHash: null,
  errorCode: null,
};

export function classifySharedText(text) {
  return isSingleUrl(text) ? { kind: 'link', url: text } : { kind: 'text', text };
}

export function getSharedFileKind({ mimeType, fileName }) {
  if (mimeType === 'application/pdf' || PDF_EXTENSION_PATTERN.test(fileName)) {
    return 'pdf';
  }
  if (mimeType?.startsWith('image/') || IMAGE_EXTENSION_PATTERN.test(fileName)) {
    return 'image';
  }
  return 'unsupported';
}
