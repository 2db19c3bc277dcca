import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { screen } from '@testing-library/react-native';

import { queryButton } from '../../testing/formControls';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import { queryHeading, shareItems } from '../../testing/sourceActions';

async function renderDiscardDialog() {
  const services = await renderApp();
  await pressButton(/^Paste text/);
  await enterText('Schedule text', 'Yoga Monday 8am');
  await pressButton('Back');
  return services;
}

function getLastNativeSheet() {
  return screen.UNSAFE_getAllByType(TrueSheet).at(-1).instance;
}

/** Holds a native sheet's `transition` method until the returned function is called. */
function suspendTransition(transition) {
  let resolveTransition;
  transition.mockReturnValueOnce(
    new Promise((resolve) => {
      resolveTransition = resolve;
    }),
  );
  return async function finishTransition() {
    resolveTransition();
    await flushUpdates();
  };
}

describe('a sheet that is closed while it opens', () => {
  async function closeOpeningSheet() {
    await renderApp();
    await pressButton('Settings');
    const finishPresentation = suspendTransition(getLastNativeSheet().present);
    await pressButton(/^Guide language/);
    await pressControl('radio', 'English');
    return finishPresentation;
  }

  it('is not dismissed during the presentation', async () => {
    await closeOpeningSheet();

    expect(getLastNativeSheet().dismiss).not.toHaveBeenCalled();
  });

  it('is dismissed after the presentation', async () => {
    const finishPresentation = await closeOpeningSheet();

    await finishPresentation();

    expect(getLastNativeSheet().dismiss).toHaveBeenCalledTimes(1);
  });
});

describe('a dialog', () => {
  it('keeps the first answer when another button is pressed during its dismissal', async () => {
    await renderDiscardDialog();
    const finishDismissal = suspendTransition(getLastNativeSheet().dismiss);

    await pressButton('Keep editing');
    await pressButton('Discard');
    await finishDismissal();

    expect(screen.getByLabelText('Schedule text')).toHaveDisplayValue('Yoga Monday 8am');
  });

  it('asks once when Back is pressed twice', async () => {
    await renderDiscardDialog();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(queryButton('Discard')).toBeNull();
  });

  it('is cancelled when a share opens the Inbox', async () => {
    const services = await renderDiscardDialog();

    await shareItems(services, [{ kind: 'text', text: 'Choir' }]);

    expect(queryHeading('Inbox')).toBeOnTheScreen();
    expect(queryButton('Discard')).toBeNull();
  });
});
