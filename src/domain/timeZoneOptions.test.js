import { NAMES_BY_TIME_ZONE } from '../locales/timeZoneNames';
import { listTimeZoneOptions, searchTimeZoneOptions } from './timeZoneOptions';

function listOptions(pinnedZones) {
  const epochMs = Date.parse('2027-01-09');
  return listTimeZoneOptions({ epochMs, pinnedZones, namesByTimeZone: NAMES_BY_TIME_ZONE });
}

describe('listTimeZoneOptions', () => {
  it.each([
    [
      ['Asia/Tokyo', 'Europe/London'],
      ['Asia/Tokyo', 'Europe/London'],
    ],
    [
      ['Asia/Calcutta', 'Asia/Calcutta'],
      ['Asia/Calcutta', 'Pacific/Honolulu'],
    ],
    [
      ['Mars/Olympus', 'Etc/GMT-8'],
      ['Etc/GMT-8', 'Pacific/Honolulu'],
    ],
  ])('given pinnedZones=%j, starts with %j', (pinnedZones, expected) => {
    const options = listOptions(pinnedZones).slice(0, 2);

    expect(options.map((option) => option.timeZone)).toEqual(expected);
  });
});

describe('searchTimeZoneOptions', () => {
  const options = listOptions([]);

  it.each([
    [' new york', 'America/New_York'],
    ['europe/lond', 'Europe/London'],
    ['+05:45', 'Asia/Kathmandu'],
    ['GMT+8', 'Asia/Hong_Kong'],
    ['utc -3:30', 'America/St_Johns'],
    ['jst', 'Asia/Tokyo'],
    ['India', 'Asia/Kolkata'],
    ['Beijing', 'Asia/Shanghai'],
    ['北京', 'Asia/Shanghai'],
    ['旧金山', 'America/Los_Angeles'],
    ['Ｔｈｉｍｐｈｕ', 'Asia/Thimphu'],
  ])('ranks first for "%s" the zone %s', (query, expected) => {
    expect(searchTimeZoneOptions(options, query)[0].timeZone).toBe(expected);
  });
});
