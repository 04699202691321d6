import { screen } from '@testing-library/react-native';

import { buildGoal } from '../support/builders';
import { openTab, pressButton } from '../support/playerActions';
import { renderApp } from '../support/renderApp';
import { dragSlider } from '../support/sliderActions';

describe('check 8: goal celebration', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ goals: [buildGoal({ title: 'Weak foot', progress: 80 })] });
    await openTab('Goals');
    await dragSlider('Weak foot', 90, 100);
  });

  test('shows 100% overall', async () => {
    await pressButton('Goal crushed!');

    expect(screen.getByLabelText('Overall completion: 100%')).toBeOnTheScreen();
  });

  test('plays the confetti once, with the banner', () => {
    expect(screen.getAllByTestId('confetti')).toHaveLength(1);
    expect(screen.getAllByText('Goal crushed!')).toHaveLength(1);
  });

  test('does not replay when the tab is reopened', async () => {
    await pressButton('Goal crushed!');
    await openTab('Today');
    await openTab('Goals');

    expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
  });

  test('does not replay after a restart', async () => {
    await app.restartApp();
    await openTab('Goals');

    expect(screen.getByLabelText('Overall completion: 100%')).toBeOnTheScreen();
    expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
  });
});
