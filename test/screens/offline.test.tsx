import { screen } from '@testing-library/react-native';

import {
  createPantryItem,
  createRecipe,
  createSavedRecipe,
  createShoppingItem,
} from '../factories';
import { createNetworkError, waitForTimeout } from '../fakes/httpServer';
import { addIngredients } from '../ingredientLists';
import {
  advanceTime,
  createSignedInServices,
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
  restartApp,
  runAndSettle,
} from '../renderApp';

const MINUTE_MS = 60_000;

describe('a cold start without a network', () => {
  it.each([
    ['Kitchen', 'Mangoes'],
    ['Shopping', 'Brown bread'],
    ['Saved', 'Bobotie'],
  ] as const)('shows the stored records on %s', async (tabName, expectedText) => {
    const recipe = createRecipe({ title: 'Bobotie' });
    const services = await renderSignedInApp({
      pantryItems: [createPantryItem('mangoes')],
      shoppingItems: [createShoppingItem('brown bread')],
      recipes: [recipe],
      savedRecipes: [createSavedRecipe(recipe)],
    });
    await runAndSettle(() => services.network.setConnected(false));

    await restartApp(services);
    await openTab(tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('when every request times out', () => {
  it('keeps the stored records visible and editable', async () => {
    const services = await renderSignedInApp({ pantryItems: [createPantryItem('mangoes')] });
    services.server.setHandler('PUT /sync', waitForTimeout);
    await restartApp(services);
    await advanceTime(MINUTE_MS);

    await addIngredients('pears');

    expect(screen.getAllByText(/^(Mangoes|Pears)$/)).toHaveLength(2);
  });
});

describe('the sync indicator', () => {
  it('shows that the phone is offline', async () => {
    const { network } = await renderSignedInApp();

    await runAndSettle(() => network.setConnected(false));

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('shows an edit whose upload failed', async () => {
    const { server } = await renderSignedInApp();
    server.failRequests('PUT /sync', createNetworkError());

    await addIngredients('pears');

    expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
  });

  it('disappears when a retry succeeds', async () => {
    const { server } = await renderSignedInApp();
    const restoreHandler = server.failRequests('PUT /sync', createNetworkError());
    await addIngredients('pears');

    restoreHandler();
    await advanceTime(MINUTE_MS);

    expect(screen.queryByText('Not synced yet')).toBeNull();
  });
});

describe('data problems', () => {
  it('reports a failed storage write', async () => {
    const { storage } = await renderSignedInApp();
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await addIngredients('pears');

    expect(screen.getByText(/couldn’t save your changes/)).toBeOnTheScreen();
  });

  it('reports a change that the server rejected', async () => {
    const { server } = await renderSignedInApp();
    server.rejectPantryChanges();

    await addIngredients('pears');

    expect(screen.getByText(/over its 200 items/)).toBeOnTheScreen();
  });

  it('opens the Kitchen when a failed storage read is retried', async () => {
    const services = await createSignedInServices();
    jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await renderApp(services);

    await pressButton('Try again');

    expect(screen.getByText('Your kitchen')).toBeOnTheScreen();
  });
});
