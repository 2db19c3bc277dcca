import { isWorking } from '../schedule/slots';
import { updateDraft, updateDrafts } from './updates';

export function listSelectedDrafts(capture) {
  return capture.drafts.filter((draft) => draft.selected);
}

export function setDraftSelected(capture, draftId, selected) {
  return updateDraft(capture, draftId, (draft) => ({ ...draft, selected }));
}

/** Selecting all does not add the drafts whose slot code means "not working". */
export function setAllDraftsSelected(capture, selected) {
  return updateDrafts(capture, (draft) =>
    selected && !isWorking(draft) ? draft : { ...draft, selected },
  );
}

export function areAllDraftsSelected(capture) {
  return capture.drafts.filter(isWorking).every((draft) => draft.selected);
}
