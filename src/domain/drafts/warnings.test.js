import { buildCapture, buildEvent } from '../../testing/domainFixtures';
import {
  confirmCaptureWarning,
  confirmDraftWarnings,
  countDraftsToCheck,
  listCaptureWarnings,
} from './warnings';

const CAPTURE = buildCapture([
  buildEvent({ endTime: null }),
  buildEvent({ warnings: ['year_inferred'] }),
  buildEvent({ title: '', warnings: ['year_inferred', 'ambiguous_time', 'title_missing'] }),
]);

describe('warnings', () => {
  it('countDraftsToCheck ignores informational and capture-wide warnings', () => {
    expect(countDraftsToCheck(CAPTURE)).toBe(1);
  });

  it('listCaptureWarnings lists a warning once', () => {
    expect(listCaptureWarnings(CAPTURE)).toEqual(['year_inferred']);
  });

  it('confirmCaptureWarning restores the confidence of drafts without other warnings', () => {
    const { drafts } = confirmCaptureWarning(CAPTURE, 'year_inferred');

    expect(drafts.map((draft) => draft.confidence)).toEqual(['high', 'high', 'low']);
  });

  it('confirmDraftWarnings keeps title_missing', () => {
    const { drafts } = confirmDraftWarnings(CAPTURE, CAPTURE.drafts[2].id);

    expect(drafts[2].warnings).toEqual(['title_missing']);
  });
});
