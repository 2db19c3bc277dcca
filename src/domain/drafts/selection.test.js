import { buildCapture, buildEvent, buildUntimedEvent } from '../../testing/domainFixtures';
import { areAllDraftsSelected, setAllDraftsSelected, setDraftSelected } from './selection';

const CAPTURE = buildCapture([buildEvent(), buildUntimedEvent({ slotCodes: ['OFF'] })], {
  slotTimes: { OFF: null },
});

describe('selection', () => {
  it('setDraftSelected changes only the selected field', () => {
    const { drafts } = setDraftSelected(CAPTURE, CAPTURE.drafts[0].id, false);

    expect(drafts[0]).toEqual({ ...CAPTURE.drafts[0], selected: false });
  });

  it('setDraftSelected keeps the identity of other drafts', () => {
    expect(setDraftSelected(CAPTURE, CAPTURE.drafts[0].id, false).drafts[1]).toBe(
      CAPTURE.drafts[1],
    );
  });

  it('setAllDraftsSelected leaves a not_working draft unselected', () => {
    const { drafts } = setAllDraftsSelected(setAllDraftsSelected(CAPTURE, false), true);

    expect(drafts.map((draft) => draft.selected)).toEqual([true, false]);
  });

  it('areAllDraftsSelected ignores a not_working draft', () => {
    expect(areAllDraftsSelected(CAPTURE)).toBe(true);
  });
});
