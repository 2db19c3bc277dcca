import { buildCapture, buildUntimedEvent } from '../../testing/domainFixtures';
import { listSlotCodes, prefillSlotTimes, setSlotTimes } from './slots';

const SLOT_TIMES = {
  1: { startTime: '08:00', endTime: '08:45' },
  2: { startTime: '08:55', endTime: '09:40' },
  N: { startTime: '19:00', endTime: '07:00' },
  OFF: null,
};

function buildSlotCapture(slotCodes) {
  return buildCapture([buildUntimedEvent({ slotCodes })]);
}

describe('slots', () => {
  it.each([
    [['2', '1'], { allDay: false, start: '2027-01-11T08:00', end: '2027-01-11T09:40' }],
    [['N'], { end: '2027-01-12T07:00', warnings: [] }],
    [['OFF'], { slotStatus: 'not_working', selected: false }],
    [['2', '3'], { slotStatus: 'unknown', selected: true }],
    [['constructor'], { slotStatus: 'unknown' }],
  ])('setSlotTimes resolves %j to %j', (slotCodes, expected) => {
    expect(setSlotTimes(buildSlotCapture(slotCodes), SLOT_TIMES).drafts[0]).toMatchObject(expected);
  });

  it('setSlotTimes reselects a draft whose code gets times', () => {
    const capture = setSlotTimes(buildSlotCapture(['N']), { N: null });

    expect(setSlotTimes(capture, SLOT_TIMES).drafts[0].selected).toBe(true);
  });

  it('listSlotCodes sorts period numbers numerically', () => {
    expect(listSlotCodes(buildSlotCapture(['N', '10', 'D', '9']))).toEqual(['9', '10', 'D', 'N']);
  });

  it('prefillSlotTimes returns only remembered codes that the capture uses', () => {
    expect(prefillSlotTimes(buildSlotCapture(['OFF', 'D']), SLOT_TIMES)).toEqual({ OFF: null });
  });
});
