import { screen } from '@testing-library/react-native';

import { createShoppingItem } from '../../factories';
import {
  addShoppingItems,
  createNames,
  renderShoppingList,
  SHOPPING_FIELD,
} from '../../ingredientLists';
import { enterText, pressButton, pressControl } from '../../renderApp';

function getAisleTitles() {
  const [, ...aisleHeadings] = screen.getAllByRole('heading');
  return aisleHeadings.map((heading) => heading.props.children);
}

describe('list', () => {
  it('reads "Nothing to buy" when it is empty', async () => {
    await renderShoppingList();

    expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
  });

  it('links to Ideas when it is empty', async () => {
    await renderShoppingList();

    await pressButton('See your ideas');

    expect(screen.getByRole('tab', { name: 'Ideas' })).toBeSelected();
  });

  it('shows the aisles in shop order', async () => {
    await renderShoppingList({
      shoppingItems: [
        createShoppingItem('peas', { category: 'frozen' }),
        createShoppingItem('bread', { category: 'bakery' }),
        createShoppingItem('garlic', { category: 'produce' }),
      ],
    });

    expect(getAisleTitles()).toEqual(['Fruit & veg', 'Bakery', 'Frozen']);
  });

  it('shows the amount and the source recipe', async () => {
    await renderShoppingList({
      shoppingItems: [createShoppingItem('garlic', { amount: '2 cloves', recipeTitle: 'Curry' })],
    });

    expect(screen.getByText('2 cloves · Curry')).toBeOnTheScreen();
  });
});

describe('add field', () => {
  it('puts "2 l milk" under dairy', async () => {
    await renderShoppingList();

    await addShoppingItems('2 l milk');

    expect(getAisleTitles()).toEqual(['Dairy & eggs']);
    expect(screen.getByRole('checkbox', { name: 'Milk' })).toHaveTextContent(/2 l/);
  });

  it('reports a merge', async () => {
    await renderShoppingList({ shoppingItems: [createShoppingItem('milk')] });

    await addShoppingItems('2 l milk');

    expect(screen.getByText('Merged with the milk already on your list.')).toBeOnTheScreen();
  });

  it('keeps an entry past 200 items, with the reason', async () => {
    await renderShoppingList({
      shoppingItems: createNames(200).map((name) => createShoppingItem(name)),
    });

    await addShoppingItems('2 l milk');

    expect(screen.getByLabelText(SHOPPING_FIELD)).toHaveDisplayValue('2 l milk');
    expect(screen.getByText(/^Not added: milk\. Your list holds 200 items/)).toBeOnTheScreen();
  });
});

describe('edit sheet', () => {
  async function openEditSheet() {
    const services = await renderShoppingList({
      shoppingItems: [createShoppingItem('peas', { category: 'produce' })],
    });
    await pressButton('Edit peas');
    return services;
  }

  it('saves the name and the amount', async () => {
    await openEditSheet();
    await enterText('Name', 'green beans');
    await enterText('Quantity', '500 g');

    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: 'Green beans' })).toHaveTextContent(/500 g/);
  });

  it('moves the item to another aisle', async () => {
    await openEditSheet();
    await pressControl('radio', 'Frozen');

    await pressButton('Save');

    expect(getAisleTitles()).toEqual(['Frozen']);
  });

  it('deletes the item without adding it to the pantry', async () => {
    const { server } = await openEditSheet();

    await pressButton('Delete');

    expect(server.getRecords('shoppingItems')).toEqual([]);
    expect(server.getRecords('pantryItems')).toEqual([]);
  });
});
