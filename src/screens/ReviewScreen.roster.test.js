import { screen } from '@testing-library/react-native';

import { buildEvent } from '../testing/domainFixtures';
import {
  enterText,
  extractText,
  pressButton,
  pressControl,
  renderReview,
} from '../testing/renderApp';

const NAMES = ['Ana Silva', 'Ben Carter', 'Chen Wei', 'Dee', 'Eli', 'Fay', 'Gus', 'Hal'];
const SHIFTS_BY_NAME = {
  'Ana Silva': [buildEvent({ title: 'Early' })],
  'Ben Carter': [buildEvent({ title: 'Late' })],
};

function buildRosterResponse({ participantName }) {
  return { participantNames: NAMES, events: SHIFTS_BY_NAME[participantName] ?? [] };
}

async function chooseName(name) {
  await pressControl('radio', name);
  await pressButton('Show my shifts');
}

async function renderSecondRoster(participantNames) {
  const services = await renderReview(buildRosterResponse);
  await chooseName('Ben Carter');
  await pressButton('Back');
  services.extractor.setResponse({ participantNames });
  await extractText();
}

describe('Review of a roster', () => {
  it('asks for a name before it can extract', async () => {
    await renderReview(buildRosterResponse);

    expect(screen.getByRole('heading', { name: 'Which one is you?' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show my shifts' })).toBeDisabled();
  });

  it('lists the shifts of the chosen name', async () => {
    await renderReview(buildRosterResponse);

    await chooseName('Ben Carter');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Late/);
  });

  it('searches a long list by words in any order and letter case', async () => {
    await renderReview(buildRosterResponse);

    await enterText('Search names', 'WEI ch');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Chen Wei');
  });

  it('says when no name matches the search', async () => {
    await renderReview(buildRosterResponse);

    await enterText('Search names', 'Zoe');

    expect(screen.getByText('No name matches “Zoe”.')).toBeOnTheScreen();
  });

  it('has no search field for a short list', async () => {
    await renderReview({ participantNames: ['Dee', 'Eli'] });

    expect(screen.queryByLabelText('Search names')).toBeNull();
  });

  it('puts the remembered name first and selects it, in the spelling of the roster', async () => {
    await renderSecondRoster(['Dee', 'BEN CARTER']);

    const [firstOption] = screen.getAllByRole('radio');

    expect(firstOption).toHaveAccessibleName('BEN CARTER, Your choice last time');
    expect(firstOption).toBeChecked();
  });

  it('selects nobody when the remembered name is not listed', async () => {
    await renderSecondRoster(['Dee', 'Eli']);

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('changes the name through the chip', async () => {
    await renderReview(buildRosterResponse);
    await chooseName('Ben Carter');

    await pressButton('Your name, Ben Carter');
    await chooseName('Ana Silva');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Early/);
  });

  it('says when the chosen name has no shifts', async () => {
    await renderReview(buildRosterResponse);

    await chooseName('Dee');

    expect(screen.getByRole('heading', { name: 'No shifts for Dee' })).toBeOnTheScreen();
  });

  it('goes back to Home after another name was chosen', async () => {
    await renderReview(buildRosterResponse);
    await chooseName('Dee');
    await pressButton('Choose another name');
    await chooseName('Ana Silva');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Dateglean' })).toBeOnTheScreen();
  });

  it('asks again after a failed extraction', async () => {
    const services = await renderReview(buildRosterResponse);
    services.extractor.setMode('network_error');
    await chooseName('Ana Silva');

    await pressButton('Back');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Ana Silva');
  });

  it('lists a manual event of a user who is not in the roster', async () => {
    await renderReview(buildRosterResponse);

    await pressButton('Add event manually');
    await enterText('Title', 'Cover shift');
    await pressButton('Save');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Cover shift/);
  });
});
