import { getYear } from '../dates';
import { updateDraft, updateDrafts } from './updates';

const INFORMATIONAL_WARNINGS = ['end_time_defaulted'];
const CAPTURE_WIDE_WARNINGS = ['year_inferred', 'date_inferred'];

/** Sets `warnings` and the `confidence` that follows from them. */
export function setWarnings(draft, warnings) {
  const isCertain = warnings.every((warning) => INFORMATIONAL_WARNINGS.includes(warning));
  return { ...draft, warnings, confidence: isCertain ? 'high' : 'low' };
}

export function removeWarnings(draft, removedWarnings) {
  const warnings = draft.warnings.filter((warning) => !removedWarnings.includes(warning));
  return setWarnings(draft, warnings);
}

/** Lists the warnings that the draft's own row puts in words. */
export function listRowWarnings(draft) {
  return draft.warnings.filter(
    (warning) =>
      !INFORMATIONAL_WARNINGS.includes(warning) && !CAPTURE_WIDE_WARNINGS.includes(warning),
  );
}

/** Lists the warnings that are worded once, above the list. */
export function listCaptureWarnings(capture) {
  return CAPTURE_WIDE_WARNINGS.filter((warning) =>
    capture.drafts.some((draft) => draft.warnings.includes(warning)),
  );
}

/** Lists, in ascending order, the years that were assumed for dates printed without one. */
export function listInferredYears(capture) {
  const drafts = capture.drafts.filter((draft) => draft.warnings.includes('year_inferred'));
  return [...new Set(drafts.map((draft) => getYear(draft.start)))].sort();
}

export function countDraftsToCheck(capture) {
  return capture.drafts.filter((draft) => listRowWarnings(draft).length > 0).length;
}

/** Lists the warnings that lower the draft's confidence until they are confirmed. */
export function listConfirmableWarnings(draft) {
  return draft.warnings.filter(
    (warning) => !INFORMATIONAL_WARNINGS.includes(warning) && warning !== 'title_missing',
  );
}

/** Clears the draft's warnings, except title_missing, which only a title clears. */
export function confirmDraftWarnings(capture, draftId) {
  return updateDraft(capture, draftId, (draft) =>
    setWarnings(draft, draft.title === '' ? ['title_missing'] : []),
  );
}

export function confirmCaptureWarning(capture, warning) {
  return updateDrafts(capture, (draft) => removeWarnings(draft, [warning]));
}
