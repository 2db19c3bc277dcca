import { refreshCaptureStatus } from './captures';
import { listDraftEvents, matchEvents, SAME_EVENT_KEYS } from './drafts/matching';
import { createExtractedDraft, findSourceTimeZone } from './drafts/normalization';
import { isInDeviceCalendar } from './drafts/updates';
import { MAX_EVENT_COUNT } from './limits';
import { extractedEventSchema } from './records';

function isKeptOnExtraction(draft) {
  return draft.isManual || isInDeviceCalendar(draft);
}

/** Counts the edited drafts that extracting again would replace. */
export function countReplaceableEdits(capture) {
  return capture.drafts
    .filter((draft) => !isKeptOnExtraction(draft))
    .filter((draft) => draft.editedFields.length > 0 || draft.skippedDates.length > 0).length;
}

function getSourceTerm({ termStartDate, termEndDate }) {
  if (!termStartDate) {
    return null;
  }
  return { startDate: termStartDate, endDate: termEndDate ?? null, breaks: [] };
}

// The source presets the zone only once, so that the user's choice survives another extraction.
function getCaptureTimeZone(capture, sourceTimeZone) {
  const wasPreset = findSourceTimeZone(capture.extractedEvents ?? []) !== null;
  return wasPreset ? capture.timeZone : (sourceTimeZone ?? capture.timeZone);
}

// A replacement keeps the UID, so that importing a second .ics file updates the event.
function inheritUid(draft, replacedDraft) {
  if (replacedDraft === undefined) {
    return draft;
  }
  return { ...draft, uid: replacedDraft.uid, sequence: replacedDraft.sequence + 1 };
}

function createNewDrafts(capture, { createUuid, ...draftOptions }) {
  const events = capture.extractedEvents;
  const matches = matchEvents(listDraftEvents(capture.drafts), events, SAME_EVENT_KEYS);
  return events.flatMap((event) => {
    const previousDraft = matches.get(event)?.draft;
    if (previousDraft !== undefined && isKeptOnExtraction(previousDraft)) {
      return [];
    }
    const draft = createExtractedDraft(capture, event, { ...draftOptions, id: createUuid() });
    return [inheritUid(draft, previousDraft)];
  });
}

/** Replaces the capture's drafts with those of `response`, except manual and saved ones. */
export function applyExtraction(capture, response, { defaultDurationMin, createUuid }) {
  const extractedEvents = response.events.map((event) => extractedEventSchema.parse(event));
  const sourceTimeZone = findSourceTimeZone(extractedEvents);
  const sourceTerm = getSourceTerm(response);
  const extractedCapture = {
    ...capture,
    status: 'ready',
    errorCode: null,
    title: capture.title ?? response.title ?? null,
    modelUsed: response.modelUsed,
    timeZone: getCaptureTimeZone(capture, sourceTimeZone),
    term: capture.term ?? sourceTerm,
    participantNames: response.participantNames ?? [],
    coveredDateRange: response.coveredDateRange ?? null,
    isTruncated: capture.isSourceTruncated || (response.isTruncated ?? false),
    extractedEvents,
  };
  const draftOptions = { createUuid, defaultDurationMin, sourceTimeZone, sourceTerm };
  const drafts = [
    ...capture.drafts.filter(isKeptOnExtraction),
    ...createNewDrafts(extractedCapture, draftOptions),
  ];
  const excessCount = Math.max(0, drafts.length - MAX_EVENT_COUNT);
  return refreshCaptureStatus({
    ...extractedCapture,
    drafts: drafts.slice(0, MAX_EVENT_COUNT),
    droppedEventCount: (response.droppedEventCount ?? 0) + excessCount,
  });
}
