import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/services';
import { drawTextPdf } from '../../dev/sampleFiles';
import { queryButton } from '../testing/formControls';
import { pressButton, renderApp } from '../testing/renderApp';
import { pickFile, queryHeading, readCaptures } from '../testing/sourceActions';

const IMAGE = { name: 'IMG_0042.jpg', base64: 'aW1hZ2U=' };

describe('picking a file', () => {
  it('shows titles, dates and locations in Review for a photo of a weekly timetable', async () => {
    const services = await renderApp();

    await pickFile(services, /^Photo/, IMAGE);

    expect(queryHeading(/Tuesday.*12 January/)).toBeOnTheScreen();
    expect(queryButton(/^Study group.*10:00–11:00.*Library/)).toBeOnTheScreen();
  });

  it.each([
    [/^Photo/, 'takePhoto', 'image'],
    ['Choose from library', 'pickImage', 'image'],
    [/^Screenshot/, 'pickImage', 'image'],
    [/^PDF/, 'pickPdf', 'pdf'],
  ])('with the button %s uploads the result of %s', async (buttonName, pickerName, kind) => {
    const services = await renderApp();
    services.pickers[pickerName] = async () => services.files.addFile(IMAGE);

    await pressButton(buttonName);

    expect(services.extractor.requests).toMatchObject([{ kind, file: 'aW1hZ2U=' }]);
  });

  it('stores the name, the page count and the relative file name of a PDF', async () => {
    const services = await renderApp();

    await pickFile(services, /^PDF/, { name: 'Rota.pdf', base64: await drawTextPdf(['a', 'b']) });

    expect(await readCaptures(services)).toMatchObject([
      { title: 'Rota.pdf', pageCount: 2, sourceUri: 'source-1.pdf' },
    ]);
  });

  it('stays on Home when the picker is cancelled', async () => {
    await renderApp();

    await pressButton(/^Screenshot/);

    expect(queryHeading('No captures yet')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('extracts the image that was picked before Android destroyed the activity', async () => {
    const services = createFakeServices();
    services.pickers.setPendingImage(IMAGE);

    await renderApp(services);

    expect(await screen.findByRole('heading', { name: 'Review' })).toBeOnTheScreen();
  });

  it.each(['files', 'storage'])('leaves nothing behind when %s is full', async (serviceName) => {
    const services = await renderApp();
    services[serviceName].failNthWrite(1);

    await pickFile(services, /^Screenshot/, IMAGE);

    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
    expect(services.files.listUris()).toEqual([]);
  });
});

describe('limits', () => {
  it.each([
    [/^Screenshot/, 10_485_761, 'This image is 10.1 MB. Choose one of 10 MB or less.'],
    [/^PDF/, 26_214_400, 'This PDF is 25 MB. Choose one of 20 MB or less.'],
  ])('refuses %s of %i bytes before upload', async (buttonName, byteCount, expectedMessage) => {
    const services = await renderApp();

    await pickFile(services, buttonName, { name: 'large', byteCount });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(services.extractor.requests).toEqual([]);
  });

  it('refuses a PDF of 21 pages before upload', async () => {
    const services = await renderApp();
    const base64 = await drawTextPdf(Array(21).fill('Map'));

    await pickFile(services, /^PDF/, { name: 'Atlas.pdf', base64 });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This PDF has 21 pages. Choose one with 20 or fewer.',
    );
    expect(services.extractor.requests).toEqual([]);
  });
});

describe('with the camera permission denied', () => {
  async function renderDeniedCamera() {
    const services = await renderApp();
    services.pickers.denyCameraPermission();
    await pressButton(/^Photo/);
    return services;
  }

  it('offers the system settings', async () => {
    const services = await renderDeniedCamera();

    await pressButton('Open Settings');

    expect(services.systemSettings.openCount).toBe(1);
  });

  it('offers the library', async () => {
    const services = await renderDeniedCamera();

    await pickFile(services, 'Choose from library', IMAGE);

    expect(queryHeading('Review')).toBeOnTheScreen();
  });
});
