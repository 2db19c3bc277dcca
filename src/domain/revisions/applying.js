import { getSaveBlockerCode } from '../blockers';
import { findConflicts } from '../calendar/conflicts';
import { findSavedCalendarId } from '../calendar/deviceEvents';
import { assertStepsCompleted, executeSteps } from '../calendar/execution';
import { planSave } from '../calendar/planning';
import { prepareCapture, removeFromCalendar } from '../calendar/saving';
import { pickFields } from '../collections';
import { assertDraftCount } from '../drafts/editing';
import { findDraft, isInDeviceCalendar } from '../drafts/updates';
import { isWorking } from '../schedule/slots';
import { mergeCaptureSettings } from './captureSettings';
import { listDeletedEvents } from './comparedEvents';
import { getPastPart } from './merging';

const SOURCE_FIELDS = [
  'sourceKind',
  'sourceUri',
  'sourceText',
  'isSourceTruncated',
  'pageCount',
  'captureDate',
];
const NO_DEVICE_EVENTS = { deviceEvents: [], writtenEvents: [] };

// The past part of a changed series takes over the device events, so past occurrences stay.
function listReplacementDrafts(draft, { nextDraft }, { today, term, createUuid }) {
  const pastDraft = getPastPart(draft, today, term);
  if (nextDraft === null) {
    return pastDraft === null ? [] : [pastDraft];
  }
  if (pastDraft === null) {
    return [{ ...nextDraft, ...pickFields(draft, Object.keys(NO_DEVICE_EVENTS)) }];
  }
  const id = createUuid();
  return [
    { ...nextDraft, ...NO_DEVICE_EVENTS },
    { ...pastDraft, id, uid: id },
  ];
}

function isReplacedDayOff(draft, changes) {
  const isUnsavedDayOff = !isWorking(draft) && !isInDeviceCalendar(draft);
  return (
    isUnsavedDayOff && changes.some(({ nextDraft }) => nextDraft?.start.startsWith(draft.start))
  );
}

function listAddedDrafts(earlier, changes) {
  return changes
    .filter(({ id, kind }) => kind === 'added' && findDraft(earlier, id) === null)
    .map(({ nextDraft }) => ({ ...nextDraft, selected: true }));
}

function applyChanges(earlier, { revised, changes, today, createUuid }) {
  const capture = mergeCaptureSettings(earlier, revised);
  const options = { today, term: capture.term, createUuid };
  const keptDrafts = earlier.drafts
    .filter((draft) => !isReplacedDayOff(draft, changes))
    .flatMap((draft) => {
      const change = changes.find(({ previousDraft }) => previousDraft?.id === draft.id);
      return change === undefined ? [draft] : listReplacementDrafts(draft, change, options);
    });
  const drafts = [...keptDrafts, ...listAddedDrafts(earlier, changes)];
  assertDraftCount(drafts.length);
  const draftEvents = drafts.map((draft) => draft.extractedEvent).filter(Boolean);
  return { ...capture, drafts, extractedEvents: [...draftEvents, ...listDeletedEvents(earlier)] };
}

/** Resolves to the calendar of `earlier`, and the added drafts that it does not already hold. */
async function planAdditions(earlier, changes, calendar) {
  const calendarId = findSavedCalendarId(earlier.drafts);
  const drafts = calendarId === null ? [] : listAddedDrafts(earlier, changes);
  const conflicts = await findConflicts(drafts, calendarId, calendar);
  const newDrafts = drafts.filter(
    (draft) => !conflicts.some((conflict) => conflict.draft === draft),
  );
  return { calendarId, draftIds: newDrafts.map(({ id }) => id), duplicateCount: conflicts.length };
}

// Returns null for a draft that the revision does not write.
function findTargetCalendarId(draft, earlier, additions) {
  if (additions.draftIds.includes(draft.id)) {
    return additions.calendarId;
  }
  // The past part of a series is a new draft that holds the device events of that series.
  const previousDraft = findDraft(earlier, draft.id);
  const isChanged = previousDraft?.sequence !== draft.sequence;
  return isChanged ? findSavedCalendarId([previousDraft ?? draft]) : null;
}

async function saveRevisedDrafts(capture, { earlier, additions }, dependencies) {
  const { calendar } = dependencies;
  const { reminderMinutes } = capture;
  const targets = capture.drafts
    .map((draft) => ({ draft, calendarId: findTargetCalendarId(draft, earlier, additions) }))
    .filter(({ calendarId }) => calendarId !== null);
  const steps = targets
    .filter(({ draft }) => getSaveBlockerCode(draft, capture, calendar) === null)
    .map(({ draft, calendarId }) => planSave(draft, { calendar, calendarId, reminderMinutes }));
  return {
    ...(await executeSteps(steps, dependencies)),
    blockedCount: targets.length - steps.length,
    duplicateCount: additions.duplicateCount,
  };
}

/**
 * Applies `revision`, which is `{ revised, changes, today, createUuid }`, to `earlier` and to the
 * device calendar. `dependencies` are those of `earlier`. Rejects with its drafts still unrevised
 * if the result has too many, permission is missing or a removal fails. A draft whose write fails
 * or is blocked, and an added one that the calendar already holds, is left for an ordinary save.
 */
export async function applyRevision(earlier, revision, dependencies) {
  const preview = applyChanges(earlier, revision);
  if (earlier.drafts.some(isInDeviceCalendar)) {
    await prepareCapture(dependencies);
  }
  const additions = await planAdditions(earlier, revision.changes, dependencies.calendar);
  const removedDraftIds = earlier.drafts
    .map(({ id }) => id)
    .filter((id) => findDraft(preview, id) === null);
  const removalResult = await removeFromCalendar(removedDraftIds, dependencies);
  assertStepsCompleted(removalResult, 'calendar_removal_failed');
  const capture = await dependencies.updateCapture((stored) => applyChanges(stored, revision));
  return saveRevisedDrafts(capture, { earlier, additions }, dependencies);
}

/** Returns `capture` with the source of `sourceCapture`. */
export function replaceSource(capture, sourceCapture) {
  return { ...capture, ...pickFields(sourceCapture, SOURCE_FIELDS) };
}
