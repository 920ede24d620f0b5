import { screen } from '@testing-library/react-native';

import { createPantryItem } from '../../factories';
import { getPantryRowTexts } from '../../ingredientLists';
import { enterText, pressButton, pressControl, renderSignedInApp } from '../../renderApp';

beforeEach(async () => {
  await renderSignedInApp({
    pantryItems: [
      createPantryItem('rice', { quantityText: '2 kg' }),
      createPantryItem('lemon', { quantityText: '1' }),
    ],
  });
  await pressButton('Rice');
});

describe('edit sheet', () => {
  it('saves the name, the quantity and the leftover flag', async () => {
    await enterText('Name', ' fried  rice ');
    await enterText('Quantity', '1 bowl');
    await pressControl('checkbox', 'Leftover');

    await pressButton('Save');

    expect(getPantryRowTexts()).toContain('Fried rice | 1 bowl · today | Leftover');
  });

  it('merges an item that is renamed to a duplicate, and reports it', async () => {
    await enterText('Name', 'Lemons');

    await pressButton('Save');

    expect(getPantryRowTexts()).toEqual(['Lemon | 1 + 2 kg']);
    expect(screen.getByText('Merged with the lemon you already had.')).toBeOnTheScreen();
  });

  it.each([
    ['Give it a name.', 'Name', '  '],
    ['Keep the name to 60 characters.', 'Name', 'a'.repeat(61)],
    ['Keep the quantity to 120 characters.', 'Quantity', '1'.repeat(121)],
  ])('stays open with the error "%s"', async (expectedError, label, text) => {
    await enterText(label, text);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('deletes the item', async () => {
    await pressButton('Delete');

    expect(getPantryRowTexts()).toEqual(['Lemon | 1']);
  });

  it('closes without confirmation when nothing changed', async () => {
    await pressButton('Close');

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('keeps the changed text when the discard is cancelled', async () => {
    await enterText('Name', 'samp');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('samp');
  });

  it('leaves the item unchanged when the discard is confirmed', async () => {
    await enterText('Name', 'samp');
    await pressButton('Close');

    await pressButton('Discard');

    expect(getPantryRowTexts()).toEqual(['Rice | 2 kg', 'Lemon | 1']);
  });
});
