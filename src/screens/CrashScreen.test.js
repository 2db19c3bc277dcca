import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/services';
import { buildEvent } from '../testing/domainFixtures';
import { queryButton } from '../testing/formControls';
import { pressButton, renderReview } from '../testing/renderApp';

function ThrowingPicker() {
  throw new Error('Injected render failure');
}

async function renderCrash() {
  const services = { ...createFakeServices(), DateTimePicker: ThrowingPicker };
  await renderReview({ events: [buildEvent({ title: 'Maths' })] }, services);
  await pressButton(/^Maths,/);
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await pressButton(/^Start date/);
  consoleError.mockRestore();
}

describe('a render error', () => {
  it('shows a message without technical details', async () => {
    await renderCrash();

    expect(screen.getByText('That didn’t work. What you saved earlier is safe.')).toBeOnTheScreen();
  });

  it('leads back to Home, which still lists the capture', async () => {
    await renderCrash();

    await pressButton('Back to Home');

    expect(queryButton(/^Spring timetable/)).toBeOnTheScreen();
  });
});
