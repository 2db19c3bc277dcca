import { buildCapture, buildUntimedEvent } from '../../testing/domainFixtures';
import { createSlotValues, getTimesFromStart, listSlots } from './slotForm';

function parseTimes(range) {
  const [startTime, endTime] = range.split('-');
  return { startTime, endTime };
}

function buildValues(...ranges) {
  return Object.fromEntries(ranges.map((range, index) => [index + 1, parseTimes(range)]));
}

describe('listSlots', () => {
  it.each([
    [['08:00-08:45'], '10:45-11:30'],
    [['08:00-08:50', '08:50-09:40'], '10:30-11:20'],
    [['08:00-08:45', '08:50-09:35', '10:00-10:45'], '10:50-11:35'],
  ])('given periods %j, estimates period 4 as %s', (ranges, expected) => {
    const slots = listSlots(['1', '2', '3', '4'], buildValues(...ranges));

    expect(slots.at(-1)).toEqual({ code: '4', status: 'estimated', times: parseTimes(expected) });
  });

  it.each(['3', 'N', 'constructor'])('does not estimate code=%s from period 1', (code) => {
    expect(listSlots(['1', code], buildValues('08:00-08:45')).at(-1).status).toBe('unknown');
  });
});

describe('getTimesFromStart', () => {
  it.each([
    ['1', '20:50'],
    ['5', '20:50'],
    ['N', '04:00'],
  ])('ends code=%s that starts at 20:00 at %s', (code, expected) => {
    const slots = listSlots(['1', '5', 'N'], buildValues('08:00-08:50'));
    const slot = slots.find((candidate) => candidate.code === code);

    expect(getTimesFromStart(slot, '20:00', slots).endTime).toBe(expected);
  });
});

describe('createSlotValues', () => {
  it('presets only days-off codes as not working', () => {
    const capture = buildCapture([buildUntimedEvent({ slotCodes: ['Off', '休', 'O', 'D'] })]);

    expect(createSlotValues(capture, {})).toEqual({ Off: null, 休: null });
  });
});
