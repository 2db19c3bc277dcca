import { screen } from '@testing-library/react-native';

import { buildEvent } from '../testing/domainFixtures';
import { pressControl, renderReview } from '../testing/renderApp';

describe('Review selection', () => {
  it('deselects an event on a checkbox tap', async () => {
    await renderReview({ events: [buildEvent()] });

    await pressControl('checkbox', /^Maths/);

    expect(
      screen.getByRole('checkbox', { name: 'Maths, Mon 11 Jan, 09:00–10:00' }),
    ).not.toBeChecked();
  });
});
