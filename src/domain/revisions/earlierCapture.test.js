import { buildCapture, buildEvent, overrideDrafts } from '../../testing/domainFixtures';
import { findEarlierCapture } from './earlierCapture';

const EARLIER = overrideDrafts(buildCapture([buildEvent()]), { state: 'saved' });

function setParticipant(capture, participantName) {
  return { ...capture, participantName, participantNames: ['Ana', 'Ben'] };
}

describe('findEarlierCapture', () => {
  it.each([
    [{ title: 'MATHS' }, EARLIER],
    [{ title: 'Art' }, null],
    [{ date: '2027-02-01' }, null],
  ])('requires overlapping dates and titles: %j', (eventFields, expected) => {
    expect(findEarlierCapture(buildCapture([buildEvent(eventFields)]), [EARLIER])).toBe(expected);
  });

  it.each([
    ['Ana', 'Art', true],
    ['Ben', 'Maths', false],
  ])('compares rosters by participant: %s', (participantName, title, expected) => {
    const capture = setParticipant(buildCapture([buildEvent({ title })]), participantName);

    expect(findEarlierCapture(capture, [setParticipant(EARLIER, 'Ana')]) !== null).toBe(expected);
  });

  it('returns the latest saved capture', () => {
    const captures = [
      { ...EARLIER, createdAt: '2027-01-01T12:00:00.000Z' },
      buildCapture([buildEvent()]),
      EARLIER,
    ];

    expect(findEarlierCapture(buildCapture([buildEvent()]), captures)).toBe(EARLIER);
  });
});
