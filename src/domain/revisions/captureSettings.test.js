import {
  buildCapture,
  buildDraft,
  buildEvent,
  buildPendingCapture,
  buildTerm,
  extractEvents,
} from '../../testing/domainFixtures';
import { setCaptureTimeZone } from '../captures';
import { setUntilDate } from '../schedule/recurrence';
import { setTerm } from '../schedule/term';
import { moveDraftToCapture } from './captureSettings';

function buildCaptureWithStatedTerm(termStartDate, termEndDate) {
  const recurrence = setUntilDate('FREQ=WEEKLY', termEndDate);
  const events = [buildEvent({ date: termStartDate, recurrence })];
  return extractEvents(buildPendingCapture(), events, { termStartDate, termEndDate });
}

describe('moveDraftToCapture', () => {
  it.each([
    [null, 'Asia/Shanghai'],
    ['America/Chicago', 'Asia/Shanghai'],
    ['America/New_York', 'America/New_York'],
  ])('after Chicago was corrected to Shanghai, moves timeZone=%s to %s', (timeZone, expected) => {
    const extracted = buildCapture([buildEvent({ timeZone: 'America/Chicago' })]);
    const capture = setCaptureTimeZone(extracted, 'Asia/Shanghai');

    expect(moveDraftToCapture(buildDraft({ timeZone }), capture).timeZone).toBe(expected);
  });

  it('keeps the term dates that the new version changes', () => {
    const capture = buildCaptureWithStatedTerm('2027-01-04', '2027-03-26');
    const [draft] = buildCaptureWithStatedTerm('2027-01-18', '2027-04-09').drafts;

    expect(moveDraftToCapture(draft, capture)).toMatchObject({
      start: '2027-01-18T09:00',
      repeatRule: 'FREQ=WEEKLY;UNTIL=20270409',
    });
  });

  it('applies a corrected term if both versions state the same dates', () => {
    const extracted = buildCaptureWithStatedTerm('2027-01-04', '2027-03-26');

    expect(moveDraftToCapture(extracted.drafts[0], setTerm(extracted, buildTerm()))).toMatchObject({
      start: '2027-01-11T09:00',
      repeatRule: 'FREQ=WEEKLY;UNTIL=20270205',
    });
  });
});
