import { fireEvent, screen } from '@testing-library/react-native';

import { renderRecipe } from './support';
import { createIngredient, createProfile, createRecipe, createSavedRecipe } from '../../factories';
import { pressButton, runAndSettle } from '../../renderApp';

describe('the recipe screen', () => {
  it('shows the AI safety notice', async () => {
    await renderRecipe();

    expect(screen.getByText(/^Written by AI\. Use your own judgement/)).toBeOnTheScreen();
  });

  it('numbers the steps', async () => {
    await renderRecipe();

    expect(screen.getByRole('listitem', { name: '2' })).toHaveTextContent(/Brown the chicken/);
  });

  it('names the listed allergens', async () => {
    await renderRecipe(createRecipe({ allergens: ['tree_nuts', 'milk'] }));

    expect(screen.getByText(/^Listed allergens: tree nuts, milk\./)).toBeOnTheScreen();
  });

  it('warns of a listed allergen that is in the profile', async () => {
    const profiles = [createProfile({ allergens: ['milk', 'fish'] })];

    await renderRecipe(createRecipe({ allergens: ['tree_nuts', 'milk'] }), { profiles });

    expect(screen.getByText(/^This recipe contains milk, which/)).toBeOnTheScreen();
  });

  it('makes no allergen statement when none is listed', async () => {
    await renderRecipe();

    expect(screen.queryByText(/^Listed allergens/)).toBeNull();
  });

  it('mirrors the rows of an Arabic recipe under an English profile', async () => {
    const ingredients = [createIngredient('بصل')];

    await renderRecipe(createRecipe({ language: 'ar', ingredients, steps: ['اقلِ البصل.'] }));

    expect(screen.getByLabelText(/^بصل/)).toHaveStyle({ flexDirection: 'row-reverse' });
    expect(screen.getByRole('listitem')).toHaveStyle({ flexDirection: 'row-reverse' });
    expect(screen.getByText('اقلِ البصل.')).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('repeats the title in the header after a scroll past the hero', async () => {
    await renderRecipe();

    await runAndSettle(() =>
      fireEvent.scroll(screen.getByText('Method'), { nativeEvent: { contentOffset: { y: 400 } } }),
    );

    expect(screen.getAllByRole('heading', { name: 'Chicken curry' })).toHaveLength(2);
  });
});

describe('Save', () => {
  it('saves the recipe', async () => {
    const recipe = createRecipe();
    const { server } = await renderRecipe(recipe);

    await pressButton('Save');

    expect(server.getRecords('savedRecipes')).toMatchObject([{ recipeId: recipe.id }]);
  });

  it('removes a saved recipe', async () => {
    const recipe = createRecipe();
    const { server } = await renderRecipe(recipe, { savedRecipes: [createSavedRecipe(recipe)] });

    await pressButton('Saved');

    expect(server.getRecords('savedRecipes')).toEqual([]);
  });

  it('offers Undo for a removal', async () => {
    const recipe = createRecipe();
    await renderRecipe(recipe, { savedRecipes: [createSavedRecipe(recipe)] });
    await pressButton('Saved');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });
});
