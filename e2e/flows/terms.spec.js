import { expect } from '@playwright/test';

import { pickDate, pickSlotTimes } from '../support/pickers';
import { exportOccurrences, listCalendarOccurrences, saveEvents } from '../support/results';
import { test } from '../support/test';

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('an MWF class skips the break and keeps its local time', async ({ app }) => {
    await app.openHome();
    await app.extractText('CS 101 MWF 10:00-10:50 Hall A');

    await app.pressButton('Set term dates');
    await pickDate(app, 'First day', '2027-01-11');
    await pickDate(app, 'Last day', '2027-04-30');
    await pickDate(app, 'Add a break', '2027-03-08');
    await pickDate(app, 'End of break 1', '2027-03-12');
    await app.pressButton('Save');
    await saveEvents(app, 3);

    const occurrences = await listCalendarOccurrences(app);
    expect(occurrences).toHaveLength(45);
    expect(occurrences.slice(23, 25)).toEqual([
      '2027-03-05T15:00:00.000Z CS 101',
      '2027-03-15T14:00:00.000Z CS 101',
    ]);
    expect(await exportOccurrences(app)).toEqual(occurrences);
  });
});

test.describe('in Shanghai', () => {
  test.use({ timezoneId: 'Asia/Shanghai' });

  test('a class in periods of odd weeks gets its dates and times', async ({ app }) => {
    await app.openHome();
    await app.extractText('物理 周一 第1-2节 1-7周(单)');

    await app.pressButton('Set week 1');
    await pickDate(app, 'Week 1 starts', '2027-03-01');
    await app.pressButton('Save');
    await app.pressButton('Set period times');
    await pickSlotTimes(app, 'Period 1', '08:00', '08:45');
    await pickSlotTimes(app, 'Period 2', '08:55', '09:40');
    await app.pressButton('Confirm times');

    expect(await exportOccurrences(app)).toEqual([
      '2027-03-01T00:00:00.000Z 物理',
      '2027-03-15T00:00:00.000Z 物理',
      '2027-03-29T00:00:00.000Z 物理',
      '2027-04-12T00:00:00.000Z 物理',
    ]);
  });
});
