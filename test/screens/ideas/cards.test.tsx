import { screen } from '@testing-library/react-native';

import {
  createGenerationWith,
  GENERATIONS_ROUTE,
  getIdeaTitles,
  IDEA_TITLES,
  renderIdeasTab,
} from './support';
import type { SkippedDish } from '../../../src/domain/types';
import {
  createGeneration,
  createIngredient,
  createPantryItem,
  createRecipe,
} from '../../factories';
import { pressButton, runAndSettle } from '../../renderApp';

function renderIdeas(recipe = createRecipe()) {
  return renderIdeasTab({ generations: [createGenerationWith(recipe)] });
}

describe('an idea card', () => {
  it('updates its have-share when the pantry changes', async () => {
    const { server, liveUpdates } = await renderIdeas();
    server.putRecords({ pantryItems: [createPantryItem('Garlic')] });

    await runAndSettle(() => liveUpdates.listener?.onRecordsChanged(server.revision));

    expect(screen.getAllByText('You have 4 of 5 ingredients')).toHaveLength(3);
  });

  it('matches an isiZulu recipe against an English pantry and the staples', async () => {
    const ingredients = [
      createIngredient('inkukhu', { englishName: 'chicken' }),
      createIngredient('usawoti', { englishName: 'salt' }),
      createIngredient('amaqanda', { englishName: 'eggs' }),
    ];

    await renderIdeas(createRecipe({ language: 'zu', ingredients }));

    expect(screen.getByText('You have 2 of 3 ingredients')).toBeOnTheScreen();
  });

  it('shows the cost in the currency of the recipe, not of the profile', async () => {
    await renderIdeas(createRecipe({ costMinor: 850, currency: 'JPY', currencyExponent: 0 }));

    expect(screen.getByText('about ¥850 for 2')).toBeOnTheScreen();
  });

  it('saves its recipe', async () => {
    const recipe = createRecipe();
    const { server } = await renderIdeas(recipe);

    await pressButton('Save Chicken curry');

    expect(server.getRecords('savedRecipes')).toMatchObject([{ recipeId: recipe.id }]);
  });
});

describe('Skip', () => {
  it('removes the card', async () => {
    await renderIdeas();

    await pressButton('Skip Chicken curry');

    expect(getIdeaTitles()).toEqual(['Fried rice', 'Rice cakes']);
  });

  it('says that the dish will not be offered again', async () => {
    await renderIdeas();

    await pressButton('Skip Chicken curry');

    expect(screen.getByRole('alert', { name: /won’t offer this dish again/ })).toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    const { server } = await renderIdeas();
    await pressButton('Skip Chicken curry');

    await pressButton('Undo');

    expect(getIdeaTitles()).toEqual(IDEA_TITLES);
    expect(server.getRecords('skippedDishes')).toEqual([]);
  });

  it('offers another generation after the third card', async () => {
    await renderIdeas();

    for (const title of IDEA_TITLES) await pressButton(`Skip ${title}`);

    expect(screen.getByText('All three skipped')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get 3 different ideas' })).toBeEnabled();
  });

  it('acceptance 8: uploads a dish skipped offline before the next request', async () => {
    const { network, server } = await renderIdeas(createRecipe({ title: 'Beef stew' }));
    await runAndSettle(() => network.setConnected(false));
    await pressButton('Skip Beef stew');
    // Reconnects without an event, so that the scheduler does not sync first.
    jest.spyOn(network, 'isConnected').mockResolvedValue(true);
    let skippedDishesAtRequest: SkippedDish[] = [];
    server.setHandler(GENERATIONS_ROUTE, ({ id }) => {
      skippedDishesAtRequest = server.getRecords('skippedDishes');
      return { ...createGeneration({ id }), entitlement: server.entitlement };
    });

    await pressButton('Get 3 different ideas');

    expect(skippedDishesAtRequest).toMatchObject([{ dishKey: 'beef stew' }]);
  });
});
