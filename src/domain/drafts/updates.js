/** The primitives through which every rule changes a draft. */

// The fields that a calendar receives.
const CONTENT_FIELDS = [
  'title',
  'allDay',
  'start',
  'end',
  'location',
  'notes',
  'repeatRule',
  'excludedDates',
];

/** Compares the JSON of each field. */
export function listChangedFields(previous, next, fields) {
  return fields.filter((field) => JSON.stringify(previous[field]) !== JSON.stringify(next[field]));
}

function hasSameContent(previous, next) {
  const hasSameTimeZone = next.allDay || previous.timeZone === next.timeZone;
  return hasSameTimeZone && listChangedFields(previous, next, CONTENT_FIELDS).length === 0;
}

/** True also for a draft whose save stopped part-way. */
export function isInDeviceCalendar(draft) {
  return draft.state === 'saved' || draft.deviceEvents.length > 0;
}

/** Raises SEQUENCE, and marks the saved or exported copy as outdated. */
export function markContentChanged(draft) {
  return {
    ...draft,
    sequence: draft.sequence + 1,
    state: draft.state === 'exported' ? 'draft' : draft.state,
    isChangedSinceSave: draft.state === 'saved',
  };
}

/** Returns `previous` if `next` equals it, and otherwise `next`, marked if its content differs. */
function trackChanges(previous, next) {
  if (!hasSameContent(previous, next)) {
    return markContentChanged(next);
  }
  return listChangedFields(previous, next, Object.keys(next)).length === 0 ? previous : next;
}

export function findDraft(capture, draftId) {
  return capture.drafts.find((draft) => draft.id === draftId) ?? null;
}

/** Applies `update` to each draft. A draft that it leaves equal keeps its identity. */
export function updateDrafts(capture, update) {
  const drafts = capture.drafts.map((draft) => {
    const updatedDraft = update(draft);
    return updatedDraft === draft ? draft : trackChanges(draft, updatedDraft);
  });
  return { ...capture, drafts };
}

export function updateDraft(capture, draftId, update) {
  return updateDrafts(capture, (draft) => (draft.id === draftId ? update(draft) : draft));
}
