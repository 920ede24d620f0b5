import { screen } from '@testing-library/react-native';

import { openTab, pressButton, restartApp, runAndSettle } from '../../renderApp';
import { GENERATIONS_ROUTE, getIdeaTitles, renderIdeasTab } from './support';

describe('a successful generation', () => {
  it('acceptance 2: shows three labelled cards with minutes, cost and have-share', async () => {
    await renderIdeasTab();

    await pressButton('Get 3 ideas');

    const cards = screen.getAllByTestId('idea-card');
    expect(cards).toHaveLength(3);
    expect(cards[0]).toHaveTextContent(/^Quickest.*15 min.*R\s?86[,.]50.*3 of 5 ingredients60%/);
    expect(cards[1]).toHaveTextContent(/^Most filling.*45 min.*R\s?86[,.]50.*60%/);
    expect(cards[2]).toHaveTextContent(/^Something new.*30 min.*R\s?86[,.]50.*60%/);
  });

  it('acceptance 2: decrements the remaining count', async () => {
    await renderIdeasTab();

    await pressButton('Get 3 ideas');

    expect(screen.getByText('2 rounds left')).toBeOnTheScreen();
  });

  it('shows the latest ideas after an offline restart', async () => {
    const services = await renderIdeasTab();
    await pressButton('Get 3 ideas');
    await runAndSettle(() => services.network.setConnected(false));

    await restartApp(services);
    await openTab('Ideas');

    expect(getIdeaTitles()).toEqual(['Fried rice', 'Chicken curry', 'Rice cakes']);
  });
});
