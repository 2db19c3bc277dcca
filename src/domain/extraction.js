import { refreshCaptureStatus } from './captures';
import { getIdentityKey, listDraftEvents, matchEvents, SAME_EVENT_KEYS } from './drafts/matching';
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

/** Returns one draft for each event: the kept draft that matches it, or else a new one. */
function listEventDrafts(capture, keyFunctions, { createUuid, ...draftOptions }) {
  const events = capture.extractedEvents;
  const matches = matchEvents(listDraftEvents(capture.drafts), events, keyFunctions);
  return events.map((event) => {
    const previousDraft = matches.get(event)?.draft;
    if (previousDraft !== undefined && isKeptOnExtraction(previousDraft)) {
      return previousDraft;
    }
    const draft = createExtractedDraft(capture, event, { ...draftOptions, id: createUuid() });
    return inheritUid(draft, previousDraft);
  });
}

// The saved shifts of the previous participant stay listed, so that they can still be removed.
function selectParticipantDrafts(drafts, participantDrafts) {
  return drafts.map((draft) =>
    draft.isManual || !isInDeviceCalendar(draft)
      ? draft
      : { ...draft, selected: participantDrafts.includes(draft) },
  );
}

function applyResponseFields(capture, response) {
  const extractedEvents = response.events.map((event) => extractedEventSchema.parse(event));
  return {
    ...capture,
    status: 'ready',
    errorCode: null,
    title: capture.title ?? response.title ?? null,
    modelUsed: response.modelUsed,
    timeZone: getCaptureTimeZone(capture, findSourceTimeZone(extractedEvents)),
    term: capture.term ?? getSourceTerm(response),
    participantNames: response.participantNames ?? [],
    coveredDateRange: response.coveredDateRange ?? null,
    isTruncated: capture.isSourceTruncated || (response.isTruncated ?? false),
    extractedEvents,
  };
}

/**
 * Replaces the capture's drafts with those of `response`, except manual and saved ones.
 * `participantName` is that of the request.
 */
export function applyExtraction(capture, response, options) {
  const { participantName = capture.participantName, ...draftOptions } = options;
  const extractedCapture = applyResponseFields(capture, response);
  // Another person's shift is a different event even with the same day and title.
  const isOtherParticipant = participantName !== capture.participantName;
  const keyFunctions = isOtherParticipant ? [getIdentityKey] : SAME_EVENT_KEYS;
  const eventDrafts = listEventDrafts(extractedCapture, keyFunctions, {
    ...draftOptions,
    sourceTimeZone: findSourceTimeZone(extractedCapture.extractedEvents),
    sourceTerm: getSourceTerm(response),
  });
  const allDrafts = [...new Set([...capture.drafts.filter(isKeptOnExtraction), ...eventDrafts])];
  const drafts = allDrafts.slice(0, MAX_EVENT_COUNT);
  return refreshCaptureStatus({
    ...extractedCapture,
    participantName,
    // A kept draft keeps its own event; a revision would take any other for a deleted one.
    extractedEvents: eventDrafts.map((draft) => draft.extractedEvent),
    drafts: isOtherParticipant ? selectParticipantDrafts(drafts, eventDrafts) : drafts,
    droppedEventCount: (response.droppedEventCount ?? 0) + allDrafts.length - drafts.length,
  });
}
