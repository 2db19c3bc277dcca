import { Dimensions } from 'react-native';

import { pressButton } from '../../testing/renderApp';
import { listDeviceValues, renderThreeEvents, saveSelection } from '../../testing/savingActions';

beforeAll(() => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } });
});

describe("Review's footer on a short screen", () => {
  it('saves the selection', async () => {
    const services = await renderThreeEvents();

    await saveSelection();

    expect(listDeviceValues(services)).toEqual(['Maths', 'Art', 'Music']);
  });

  it.each([
    ['Export .ics', 1],
    ['Cancel', 0],
  ])('on %s in the Export menu, shares %i files', async (buttonName, expectedFileCount) => {
    const services = await renderThreeEvents();

    await pressButton('Export');
    await pressButton(buttonName);

    expect(services.sharing.sharedFiles).toHaveLength(expectedFileCount);
  });
});
