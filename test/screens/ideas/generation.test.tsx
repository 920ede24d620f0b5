import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  createGenerationWith,
  createStockedPantry,
  GENERATIONS_ROUTE,
  getIdeaTitles,
  IDEA_TITLES,
  renderIdeasTab,
} from './support';
import { createIngredient, createProfile, createRecipe } from '../../factories';
import { openTab, pressButton, renderSignedInApp, restartApp, runAndSettle } from '../../renderApp';

function renderKitchenTab() {
  return renderSignedInApp({ pantryItems: createStockedPantry() });
}

describe('a successful generation', () => {
  it('acceptance 2: shows three labelled cards with minutes, cost and have-share', async () => {
    await renderKitchenTab();

    await pressButton('Get 3 ideas');

    const cards = screen.getAllByTestId('idea-card');
    expect(cards).toHaveLength(3);
    expect(cards[0]).toHaveTextContent(/^Quickest.*15 min.*R\s?86[,.]50.*3 of 5 ingredients60%/);
    expect(cards[1]).toHaveTextContent(/^Most filling.*45 min.*R\s?86[,.]50.*60%/);
    expect(cards[2]).toHaveTextContent(/^Something new.*30 min.*R\s?86[,.]50.*60%/);
  });

  it.each([
    ['Kitchen', /^2 left/],
    ['Ideas', '2 rounds left'],
  ] as const)('acceptance 2: decrements the remaining count on %s', async (tab, expectedText) => {
    await renderKitchenTab();

    await pressButton('Get 3 ideas');
    await openTab(tab);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('acceptance 9: shows the title, ingredients and steps in isiZulu', async () => {
    const { server } = await renderIdeasTab({ profiles: [createProfile({ language: 'zu' })] });
    const zuluRecipe = createRecipe({
      language: 'zu',
      title: 'Ukhari wenkukhu',
      ingredients: [createIngredient('inkukhu', { englishName: 'chicken' })],
      steps: ['Thosa inkukhu.'],
    });
    server.setHandler(GENERATIONS_ROUTE, ({ id, language }) => ({
      ...createGenerationWith(language === 'zu' ? zuluRecipe : createRecipe(), { id }),
      entitlement: server.entitlement,
    }));

    await pressButton('Get 3 ideas');
    await pressButton('Open Ukhari wenkukhu');

    expect(screen.getByRole('heading', { name: 'Ukhari wenkukhu' })).toBeOnTheScreen();
    expect(screen.getByText('Inkukhu')).toBeOnTheScreen();
    expect(screen.getByText('Thosa inkukhu.')).toBeOnTheScreen();
  });

  it('dismisses the keyboard', async () => {
    await renderKitchenTab();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Get 3 ideas');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('sends one request for a double tap', async () => {
    const { server } = await renderKitchenTab();
    const button = screen.getByRole('button', { name: 'Get 3 ideas' });

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(server.getRequestBodies(GENERATIONS_ROUTE)).toHaveLength(1);
  });

  it('shows the latest ideas after an offline restart', async () => {
    const services = await renderKitchenTab();
    await pressButton('Get 3 ideas');
    await runAndSettle(() => services.network.setConnected(false));

    await restartApp(services);
    await openTab('Ideas');

    expect(getIdeaTitles()).toEqual(IDEA_TITLES);
  });

  it('shows the ideas and no toast when the response is lost', async () => {
    const { server } = await renderKitchenTab();
    server.dropResponses(GENERATIONS_ROUTE);

    await pressButton('Get 3 ideas');

    expect(getIdeaTitles()).toEqual(IDEA_TITLES);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a generation in progress', () => {
  async function startGeneration() {
    const { server } = await renderKitchenTab();
    const deliverResponse = server.delayResponses(GENERATIONS_ROUTE);
    await pressButton('Get 3 ideas');
    return deliverResponse;
  }

  it('shows the waiting state', async () => {
    await startGeneration();

    expect(screen.getByText('Finding three dishes')).toBeOnTheScreen();
  });

  it('disables the button on Kitchen', async () => {
    await startGeneration();

    await openTab('Kitchen');

    expect(screen.getByRole('button', { name: 'Finding your ideas…' })).toBeDisabled();
  });

  it('reports its end with a toast on another tab', async () => {
    const deliverResponse = await startGeneration();
    await openTab('Saved');

    await runAndSettle(deliverResponse);

    expect(screen.getByRole('alert', { name: 'Your 3 ideas are ready' })).toBeOnTheScreen();
  });
});
