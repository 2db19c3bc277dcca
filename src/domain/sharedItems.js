import { pickFields } from './collections';
import { MAX_TEXT_LENGTH } from './limits';
import { sharedItemSchema } from './records';
import { getFileTitle, getFirstLine } from './sources';
import { toLocalDate } from './timeZones';

const URL_PREFIX_PATTERN = /^https?:\/\/(www\.)?/i;
const MAX_EXCERPT_LENGTH = 300;
// A longer line is cut at the limit, because dropping it would lose too much of the text.
const MAX_DROPPED_LINE_LENGTH = 1_000;

export function isPendingItem(item) {
  return item.state === 'pending';
}

/** Sets `state` to imported or deleted, and keeps only what recognises a redelivered share. */
export function closeSharedItem(item, state) {
  const keptFields = pickFields(item, ['id', 'receivedAt', 'kind', 'contentHash']);
  return sharedItemSchema.parse({ ...keptFields, state });
}

/** Returns the file name, the address or the first line of text, or null. */
export function getSharedItemTitle({ fileName, url, text }) {
  return fileName ?? getFirstLine(url?.replace(URL_PREFIX_PATTERN, '') ?? text);
}

/** Returns the start of the text or the address, or the file name. */
export function getSharedItemExcerpt({ fileName, url, text }) {
  const codePoints = Array.from(text ?? url ?? fileName ?? '');
  const ellipsis = codePoints.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

// An unsupported item has no hash, and equals no other.
function includesContent(items, { contentHash }) {
  return contentHash !== null && items.some((item) => item.contentHash === contentHash);
}

/**
 * Compares an incoming share with `storedItems`. Content that is already pending is left out.
 * Android redelivers the last cold-start share when it restores a killed process, so
 * `repeatedItems` need the user's consent. `obsoleteItems` are the closed, stored items that can no
 * longer be redelivered.
 */
export function planShare({ items, isColdStart }, storedItems) {
  const pendingItems = storedItems.filter(isPendingItem);
  const closedItems = isColdStart ? storedItems.filter((item) => !isPendingItem(item)) : [];
  const addableItems = items
    .filter((item, index) => !includesContent(items.slice(0, index), item))
    .filter((item) => !includesContent(pendingItems, item));

  return {
    newItems: addableItems.filter((item) => !includesContent(closedItems, item)),
    repeatedItems: addableItems.filter((item) => includesContent(closedItems, item)),
    obsoleteItems: closedItems.filter((item) => !includesContent(items, item)),
    hasPendingItem: items.some((item) => includesContent(pendingItems, item)),
  };
}

/**
 * Returns the fields that tie a capture to `item`. The capture takes the item's id, so that the
 * store can tell from its keys alone that the item was imported.
 */
export function getCaptureOrigin(item, timeZone) {
  const captureDate = toLocalDate(Date.parse(item.receivedAt), timeZone);
  return { id: item.id, sharedItemId: item.id, captureDate };
}

/** Returns a capture's source fields. The capture takes over the item's stored file. */
export function getFileSource({ kind, fileUri, fileName, pageCount }) {
  return { sourceKind: kind, sourceUri: fileUri, pageCount, title: getFileTitle(kind, fileName) };
}

/** Returns a capture's source fields. Text over the limit is cut after its last whole line. */
export function getTextSource(text) {
  const codePoints = Array.from(text);
  if (codePoints.length <= MAX_TEXT_LENGTH) {
    return { sourceKind: 'text', sourceText: text };
  }
  const lineBreakIndex = codePoints.lastIndexOf('\n', MAX_TEXT_LENGTH);
  const isLineBreakNear = lineBreakIndex >= MAX_TEXT_LENGTH - MAX_DROPPED_LINE_LENGTH;
  const sourceText = codePoints
    .slice(0, isLineBreakNear ? lineBreakIndex : MAX_TEXT_LENGTH)
    .join('');
  return { sourceKind: 'text', sourceText, isSourceTruncated: true };
}

/** Returns a capture's source fields for the text response of `fetchLink(url)`. */
export function getLinkSource(url, { title, text, isTruncated }) {
  return {
    sourceKind: 'link',
    sourceUri: url,
    sourceText: text,
    isSourceTruncated: isTruncated,
    title,
  };
}
