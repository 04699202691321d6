import { screen } from '@testing-library/react-native';

import { buildGoal } from '../support/builders';
import { fillField, openTab, pressButton, selectOption } from '../support/playerActions';
import { renderApp } from '../support/renderApp';

describe('check 9: minutes target goal', () => {
  test('shows 50% on the automatic bar after 50 of 100 minutes of Physical', async () => {
    const target = { targetType: 'minutes', targetValue: 100 };
    await renderApp({
      goals: [buildGoal({ title: 'Get fitter', category: 'physical', ...target })],
    });

    await pressButton('Quick log');
    await fillField('Title', 'Sprints');
    await selectOption('Physical');
    await fillField('Minutes', '50');
    await pressButton('Save');
    await openTab('Goals');

    const bar = screen.getByRole('progressbar', { name: 'Logged towards Get fitter' });
    expect(bar).toHaveAccessibilityValue({ now: 50 });
    expect(screen.getByText('50 of 100 min logged')).toBeOnTheScreen();
  });
});
