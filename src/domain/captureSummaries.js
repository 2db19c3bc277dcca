/** The part of a capture that a list shows or searches, so that no list retains whole captures. */

import { cancelExtraction } from './captures';
import { pickFields } from './collections';
import { getCaptureTitle } from './sources';
import { normalizeText, searchItems } from './text';

export function summarizeCapture(capture) {
  // An extraction runs only while its screen is open, so a list never shows one as running.
  const { status } = cancelExtraction(capture);
  return {
    ...pickFields(capture, ['id', 'createdAt', 'sourceKind', 'sourceUri']),
    title: getCaptureTitle(capture),
    status,
    hasResult: status === 'ready' || status === 'done',
    eventCount: capture.drafts.length,
  };
}

export function summarizeCaptureForSearch(capture) {
  const draftTexts = capture.drafts.flatMap((draft) => [draft.title, draft.location, draft.notes]);
  const texts = new Set([capture.title, capture.sourceText, ...draftTexts].filter(Boolean));
  return { ...summarizeCapture(capture), searchText: [...texts].map(normalizeText).join('\n') };
}

export function searchSummaries(summaries, query) {
  return searchItems(summaries, query, (summary) => summary.searchText);
}
