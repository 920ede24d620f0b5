import { screen } from '@testing-library/react-native';

import type { Recipe } from '../../../src/domain/types';
import {
  createCookEvent,
  createGeneration,
  createIngredient,
  createRecipe,
  createSavedRecipe,
  TEST_CREDENTIALS,
} from '../../factories';
import {
  enterText,
  openTab,
  pressButton,
  renderSignedInApp,
  restartApp,
  runAndSettle,
} from '../../renderApp';
import type { AccountData } from '../../testServices';
import { createStockedPantry, renderIdeasTab } from '../ideas/support';
import { openRecipe } from '../openRecipe';

function renderWithSavedRecipes(recipes: Recipe[], accountData?: AccountData) {
  return renderSignedInApp({
    pantryItems: createStockedPantry(),
    recipes,
    savedRecipes: recipes.map(createSavedRecipe),
    ...accountData,
  });
}

async function renderSavedTab(recipes: Recipe[]) {
  await renderWithSavedRecipes(recipes);
  await openTab('Saved');
}

function getTileTitles() {
  return screen
    .queryAllByRole('button', { name: /^Open / })
    .map((tile) => tile.props.accessibilityLabel.replace('Open ', ''));
}

describe('saved recipes', () => {
  it('lead to Ideas when there are none', async () => {
    await renderSavedTab([]);

    await pressButton('See your ideas');

    expect(screen.getByRole('tab', { name: 'Ideas' })).toBeSelected();
  });

  it('are ordered by most recent save', async () => {
    await renderIdeasTab({ generations: [createGeneration()] });
    await pressButton('Save Fried rice');
    await pressButton('Save Rice cakes');

    await openTab('Saved');

    expect(getTileTitles()).toEqual(['Rice cakes', 'Fried rice']);
  });

  it('open offline after a sync from another phone', async () => {
    const services = await renderWithSavedRecipes([createRecipe()]);
    await runAndSettle(() => services.network.setConnected(false));
    await restartApp(services);

    await openRecipe('Chicken curry');

    expect(screen.getByText('Simmer and serve with rice.')).toBeOnTheScreen();
  });

  it('omit a recipe that was unsaved on its own screen', async () => {
    await renderSavedTab([createRecipe()]);
    await pressButton('Open Chicken curry');

    await pressButton('Saved');
    await pressButton('Back');

    expect(screen.getByText('No saved recipes yet')).toBeOnTheScreen();
  });

  it.each([
    ['45 min · have 1 of 2', ['rice', 'eggs']],
    ['45 min · have all 2', ['rice', 'onions']],
  ])('show "%s" for %j', async (expectedText, names) => {
    await renderSavedTab([
      createRecipe({ ingredients: names.map((name) => createIngredient(name)) }),
    ]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('mount only part of a long grid', async () => {
    await renderSavedTab(Array.from({ length: 200 }, () => createRecipe()));

    expect(screen.getAllByText('Chicken curry').length).toBeLessThan(100);
  });

  it.each([
    ['Saved', () => openTab('Saved')],
    ['Recipe', () => openRecipe('Chicken curry')],
  ])('show the dish photo on %s', async (_screenName, openScreen) => {
    const recipe = createRecipe();
    const { photos } = await renderWithSavedRecipes([recipe], {
      cookEvents: [createCookEvent(recipe, { photoFileName: 'dish.jpg' })],
    });
    const { unstampedUri } = photos.addDishPhoto(TEST_CREDENTIALS.userId, 'dish.jpg');

    await openScreen();

    expect(screen.getByLabelText('Your photo of this dish')).toHaveProp('source', [
      { uri: unstampedUri },
    ]);
  });
});

describe('search', () => {
  async function searchRecipes(query: string) {
    await renderSavedTab([
      createRecipe(),
      createRecipe({ title: 'Crème brûlée', ingredients: [createIngredient('sugar')] }),
      createRecipe({
        language: 'zu',
        title: 'Isitshulu',
        dishKey: 'beef stew',
        ingredients: [createIngredient('amazambane', { englishName: 'potatoes' })],
      }),
    ]);
    await enterText('Search your recipes', query);
  }

  it.each([
    [' CURRY chick', 'Chicken curry'],
    ['creme brulee', 'Crème brûlée'],
    ['garlic', 'Chicken curry'],
    ['beef stew', 'Isitshulu'],
    ['potato', 'Isitshulu'],
  ])('for "%s" finds only %s', async (query, expectedTitle) => {
    await searchRecipes(query);

    expect(getTileTitles()).toEqual([expectedTitle]);
  });

  it('says when nothing matches', async () => {
    await searchRecipes('sushi');

    expect(screen.getByText('No recipes match')).toBeOnTheScreen();
  });
});
