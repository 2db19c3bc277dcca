import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/services';
import { AppError } from '../domain/errors';
import { createCalendarHarness } from '../testing/calendarHarness';
import { buildCapture, buildEvent } from '../testing/domainFixtures';
import { queryButton } from '../testing/formControls';
import { flushUpdates, pressButton, renderApp } from '../testing/renderApp';
import {
  deleteRow,
  pickFile,
  queryHeading,
  readCaptures,
  renderWithCaptures,
} from '../testing/sourceActions';

const CAPTURE = buildCapture([buildEvent()], { title: 'Rota' });

async function renderSavedCapture() {
  const services = createFakeServices();
  const harness = createCalendarHarness(CAPTURE, services.calendar);
  await harness.saveSelection();
  return renderWithCaptures([harness.capture], services);
}

describe('deleting a capture', () => {
  it('leaves no record and no file', async () => {
    const services = await renderApp();
    await pickFile(services, /^Screenshot/, { name: 'timetable.png' });
    await pressButton('Back');

    await deleteRow(/^Spring timetable/);
    await pressButton('Delete');

    expect(queryHeading('No captures yet')).toBeOnTheScreen();
    expect(services.files.listUris()).toEqual([]);
  });

  it('asks first when the button behind the row is pressed', async () => {
    await renderWithCaptures([CAPTURE]);

    fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));
    await flushUpdates();

    expect(queryHeading('Delete this capture?')).toBeOnTheScreen();
  });

  it('keeps the capture when cancelled', async () => {
    await renderWithCaptures([CAPTURE]);

    await deleteRow(/^Rota/);
    await pressButton('Cancel');

    expect(queryButton(/^Rota/)).toBeOnTheScreen();
  });

  it.each([
    ['Delete, but keep in calendar', 1],
    ['Delete and remove from calendar', 0],
  ])('with "%s" leaves %i device events', async (buttonName, expectedEventCount) => {
    const services = await renderSavedCapture();

    await deleteRow(/^Rota/);
    await pressButton(buttonName);

    expect(await readCaptures(services)).toEqual([]);
    expect(services.calendar.getEvents()).toHaveLength(expectedEventCount);
  });

  it('removes the capture and its device events while storage is full', async () => {
    const services = await renderSavedCapture();
    const error = new AppError('storage_full', 'Injected setItem failure');
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(error);

    await deleteRow(/^Rota/);
    await pressButton('Delete and remove from calendar');

    expect(await readCaptures(services)).toEqual([]);
    expect(services.calendar.getEvents()).toEqual([]);
  });

  it('keeps the capture when a device event cannot be removed', async () => {
    const services = await renderSavedCapture();
    services.calendar.failNthWrite(1);

    await deleteRow(/^Rota/);
    await pressButton('Delete and remove from calendar');

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 event couldn’t be removed/);
    expect(queryButton(/^Rota/)).toBeOnTheScreen();
  });
});

it('deletes at launch a source file whose record was never stored', async () => {
  const services = createFakeServices();
  await services.files.importPdf(services.files.addFile({ name: 'Rota.pdf' }).uri);

  await renderApp(services);

  expect(await services.files.listEarlierSources()).toEqual([]);
});
