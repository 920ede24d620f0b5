import { fireEvent, screen } from '@testing-library/react-native';

import { createDetectionServices, getReviewNames, openReview } from './support';
import { createPantryItem } from '../../factories';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../renderApp';

describe('review', () => {
  it('marks and unchecks an item that is already in the pantry', async () => {
    await openReview({ pantryItems: [createPantryItem('Tomato')] });

    expect(screen.getByText('4 · already in your kitchen')).toBeOnTheScreen();
    expect(getReviewNames({ checked: true })).toEqual(['milk']);
  });

  it('adds only the checked items, with the source photo', async () => {
    const { server } = await openReview();
    await pressControl('checkbox', 'milk');

    await pressButton('Add 1 to my kitchen');

    expect(server.getRecords('pantryItems')).toMatchObject([
      { name: 'tomatoes', quantityText: '4', source: 'photo' },
    ]);
  });

  it('concatenates the quantity of a checked duplicate', async () => {
    const pantryItems = [
      createPantryItem('Tomato', { quantityText: '1' }),
      createPantryItem('milk'),
    ];
    const { server } = await openReview({ pantryItems });
    await pressControl('checkbox', 'tomatoes');

    await pressButton('Add 1 to my kitchen');

    expect(server.getRecords('pantryItems')).toMatchObject([{ quantityText: '1 + 4' }, {}]);
  });

  it('adds the items once for a double tap', async () => {
    const { server } = await openReview();
    const button = screen.getByRole('button', { name: 'Add 2 to my kitchen' });

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(server.getRecords('pantryItems')).toMatchObject([{ quantityText: '4' }, {}]);
  });

  it('ends on the Kitchen tab, whichever tab opened the camera', async () => {
    await renderApp(await createDetectionServices());
    await openTab('Saved');
    await pressButton('Photograph ingredients');
    await pressButton('Take photo');

    await pressButton('Add 2 to my kitchen');

    expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeSelected();
  });

  it('can be finished with nothing checked', async () => {
    await openReview({ pantryItems: [createPantryItem('tomatoes'), createPantryItem('milk')] });

    await pressButton('Done, nothing to add');

    expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeSelected();
  });

  it('adds an item with its edited name, quantity and leftover flag', async () => {
    const { server } = await openReview();
    await pressButton('Edit tomatoes, 4');
    await enterText('Name', 'tomato soup');
    await enterText('Quantity', '1 bowl');
    await pressControl('checkbox', /^Leftover/);
    await pressButton('Save');

    await pressButton('Add 2 to my kitchen');

    expect(server.getRecords('pantryItems')).toMatchObject([
      { name: 'tomato soup', quantityText: '1 bowl', isLeftover: true },
      { name: 'milk' },
    ]);
  });

  it('appends a missed item, checked', async () => {
    await openReview();
    await pressButton('Add something we missed');
    await enterText('Name', 'butter');

    await pressButton('Save');

    expect(getReviewNames({ checked: true })).toEqual(['tomatoes', 'milk', 'butter']);
  });
});

describe('review at the 200-item limit', () => {
  const pantryItems = Array.from({ length: 199 }, (_, index) => createPantryItem(`food ${index}`));

  it('keeps the rejected item, with the reason', async () => {
    await openReview({ pantryItems });

    await pressButton('Add 2 to my kitchen');

    expect(getReviewNames()).toEqual(['milk']);
    expect(screen.getByText(/^Your kitchen is full at 200 items/)).toBeOnTheScreen();
  });

  it('adds the item that fits', async () => {
    const { server } = await openReview({ pantryItems });

    await pressButton('Add 2 to my kitchen');

    expect(server.getRecords('pantryItems').slice(199)).toMatchObject([{ name: 'tomatoes' }]);
  });
});

describe('leaving a review', () => {
  it('keeps the items when the question is declined', async () => {
    await openReview();
    await pressButton('Close');

    await pressButton('Keep reviewing');

    expect(getReviewNames()).toEqual(['tomatoes', 'milk']);
  });

  it('closes without adding when the question is confirmed', async () => {
    const { server } = await openReview();
    await pressButton('Close');

    await pressButton('Discard them');

    expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeSelected();
    expect(server.getRecords('pantryItems')).toEqual([]);
  });
});
