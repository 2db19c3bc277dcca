import { screen } from '@testing-library/react-native';

import { createStore } from '../store/store';
import { buildCapture, buildDraft, buildEvent, buildUntimedEvent } from '../testing/domainFixtures';
import { parseIcsEvents } from '../testing/icsReader';
import { pressButton, pressControl, renderApp } from '../testing/renderApp';
import {
  editLocation,
  extractNextVersion,
  getToast,
  listDeviceValues,
  renderThreeEvents,
  saveSelection,
  suspendNextDeletion,
  THREE_EVENTS,
} from '../testing/savingActions';

const OFFER_LABEL = 'Update the earlier version';
const [MATHS, ART] = THREE_EVENTS;
const REVISED_EVENTS = [
  MATHS,
  { ...ART, location: 'Studio 2' },
  buildEvent({ title: 'Drama', date: '2027-01-14' }),
];

async function renderSavedVersion() {
  const services = await renderThreeEvents();
  await saveSelection();
  return services;
}

async function openChanges(services, events = REVISED_EVENTS) {
  await extractNextVersion(services, { events });
  await pressButton(OFFER_LABEL);
}

describe('the offer to update an earlier version', () => {
  it('is absent when the earlier capture was never saved', async () => {
    const services = await renderThreeEvents();

    await extractNextVersion(services, { events: REVISED_EVENTS });

    expect(screen.queryByRole('button', { name: OFFER_LABEL })).toBeNull();
  });

  it('finds a version that is older than 30 other captures', async () => {
    const services = await renderSavedVersion();
    const store = createStore(services);
    for (let index = 0; index < 30; index += 1) {
      const createdAt = new Date().toISOString();
      await store.captures.addRecord(buildCapture([buildEvent({ title: 'Gym' })], { createdAt }));
    }

    await extractNextVersion(services, { events: REVISED_EVENTS });

    expect(await screen.findByRole('button', { name: OFFER_LABEL })).toBeOnTheScreen();
  });

  it('reads only the open capture when a checkbox is tapped', async () => {
    const services = await renderSavedVersion();
    await extractNextVersion(services, { events: REVISED_EVENTS });
    await screen.findByRole('button', { name: OFFER_LABEL });
    const getItem = jest.spyOn(services.storage, 'getItem');

    await pressControl('checkbox', /^Art/);

    expect(getItem).toHaveBeenCalledTimes(1);
  });
});

describe('Changes', () => {
  it('lists what is added, changed and removed', async () => {
    await openChanges(await renderSavedVersion());

    const [added, changed, removed] = screen.getAllByRole('checkbox', { checked: true });

    expect(added).toHaveAccessibleName('Add Drama, Thu 14 Jan, 09:00–10:00');
    expect(changed).toHaveAccessibleName(
      'Change Art, Tue 12 Jan, 09:00–10:00, was No location, now Studio 2',
    );
    expect(removed).toHaveAccessibleName('Remove Music, Wed 13 Jan, 09:00–10:00');
  });

  it('applies the changes to the device calendar', async () => {
    const services = await renderSavedVersion();
    await openChanges(services);

    await pressButton('Apply 3 changes');

    expect(getToast()).toHaveTextContent('3 changes applied');
    expect(services.calendar.getEvents()).toMatchObject([
      { title: 'Maths', deviceEventId: 'device-event-1' },
      { title: 'Art', location: 'Studio 2' },
      { title: 'Drama' },
    ]);
  });

  it('leaves out an unchecked change', async () => {
    const services = await renderSavedVersion();
    await openChanges(services);

    await pressControl('checkbox', /^Remove Music/);
    await pressButton('Apply 2 changes');

    expect(listDeviceValues(services)).toEqual(['Maths', 'Music', 'Art', 'Drama']);
  });

  it("does not preselect a change that replaces the user's edit", async () => {
    const services = await renderSavedVersion();
    await editLocation('Art', 'Garden');

    await openChanges(services);

    expect(screen.getByRole('checkbox', { name: /replacing your own edit$/ })).not.toBeChecked();
  });

  it('leaves one capture when nothing has changed', async () => {
    await openChanges(await renderSavedVersion(), THREE_EVENTS);

    await pressButton('Keep one capture');
    await pressButton('Back');

    expect(screen.getAllByRole('button', { name: /^Spring timetable/ })).toHaveLength(1);
  });

  it('keeps only the source file of the new version', async () => {
    const services = await renderApp();
    async function extractScreenshot(events) {
      services.extractor.setResponse({ events });
      services.pickers.setNextFile({ name: 'timetable.png' });
      await pressButton(/^Screenshot, Or/);
    }
    await extractScreenshot(THREE_EVENTS);
    await saveSelection();
    await pressButton('Back');
    await extractScreenshot(REVISED_EVENTS);

    await pressButton(OFFER_LABEL);
    await pressButton('Apply 3 changes');

    expect(services.files.listUris()).toEqual(['file:///sources/source-2.jpg']);
  });

  it('keeps the UID and raises SEQUENCE of an exported event, without the calendar', async () => {
    const services = await renderThreeEvents();
    await pressButton('Export .ics');
    await openChanges(services);

    await pressButton('Apply 3 changes');
    await pressButton('Export .ics');

    const [previous, next] = services.sharing.sharedFiles.map(({ content }) =>
      parseIcsEvents(content).find((event) => event.summary === 'Art'),
    );
    expect([next.uid, next.sequence]).toEqual([previous.uid, 1]);
    expect(services.calendar.permissionRequestCount).toBe(0);
  });

  it('ignores Back while a slow calendar applies the changes', async () => {
    const services = await renderSavedVersion();
    await openChanges(services);
    const resumeDeletion = suspendNextDeletion(services);
    await pressButton('Apply 3 changes');

    await pressButton('Back');
    await pressButton('Back');
    await resumeDeletion();
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Dateglean' })).toBeOnTheScreen();
  });

  it('changes nothing when permission has been revoked', async () => {
    const services = await renderSavedVersion();
    await openChanges(services);
    services.calendar.setPermissionStatus('denied');

    await pressButton('Apply 3 changes');

    expect(getToast()).toHaveTextContent(/^Dateglean doesn’t have access to your calendar/);
    expect(screen.getByRole('button', { name: 'Apply 3 changes' })).toBeEnabled();
  });

  it('reports a failed write', async () => {
    const services = await renderSavedVersion();
    await openChanges(services);
    services.calendar.failNthWrite(2);

    await pressButton('Apply 3 changes');

    expect(getToast()).toHaveTextContent(/1 event still needs saving/);
  });

  it('leaves a failed write for the next save, which doubles nothing', async () => {
    const services = await renderSavedVersion();
    await openChanges(services);
    services.calendar.failNthWrite(2);
    await pressButton('Apply 3 changes');

    await saveSelection();

    expect(listDeviceValues(services)).toEqual(['Maths', 'Drama', 'Art']);
  });

  it('leaves an added event that the calendar already holds, and says so', async () => {
    const services = await renderSavedVersion();
    services.calendar.addEvent('university', buildDraft({ title: 'DRAMA', date: '2027-01-14' }));
    await openChanges(services);

    await pressButton('Apply 3 changes');

    expect(getToast()).toHaveTextContent(/1 new event wasn’t added/);
    expect(listDeviceValues(services)).toEqual(['Maths', 'DRAMA', 'Art']);
  });

  it('reports an added shift that has no times yet', async () => {
    const shift = buildUntimedEvent({ title: 'L', date: '2027-01-15', slotCodes: ['L'] });
    await openChanges(await renderSavedVersion(), [...THREE_EVENTS, shift]);

    await pressButton('Apply 1 change');

    expect(getToast()).toHaveTextContent(/1 event still needs saving/);
  });
});
