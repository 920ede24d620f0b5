import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createPantryItem } from '../../factories';
import {
  addIngredients,
  createNames,
  getPantryRowTexts,
  KITCHEN_FIELD,
} from '../../ingredientLists';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  renderSignedInApp,
  restartApp,
  runAndSettle,
} from '../../renderApp';

function getField() {
  return screen.getByLabelText(KITCHEN_FIELD);
}

function renderPantryOfSize(itemCount: number) {
  return renderSignedInApp({
    pantryItems: createNames(itemCount).map((name) => createPantryItem(name)),
  });
}

describe('add field', () => {
  it.each([
    ['comma-separated', '6 eggs, 1,5 kg mince, leftover rice'],
    ['pasted multi-line', '- 6 eggs\r\n- 1,5 kg mince\r\n- leftover rice\n'],
  ])('adds every entry of a %s list', async (_format, text) => {
    await renderSignedInApp();

    await addIngredients(text);

    expect(getPantryRowTexts()).toEqual(['Rice | today | Leftover', 'Eggs | 6', 'Mince | 1,5 kg']);
  });

  it.each([
    ['a submit event', () => fireEvent(getField(), 'submitEditing')],
    ['a line break', () => fireEvent.changeText(getField(), 'rice\n')],
  ])('adds when Return arrives as %s', async (_form, pressReturn) => {
    await renderSignedInApp();
    await enterText(KITCHEN_FIELD, 'rice');

    await runAndSettle(pressReturn);

    expect(getPantryRowTexts()).toEqual(['Rice']);
  });

  it('submits without closing the keyboard', async () => {
    await renderSignedInApp();

    expect(getField()).toHaveProp('submitBehavior', 'submit');
  });

  it('is empty after an add', async () => {
    await renderSignedInApp();

    await addIngredients('rice');

    expect(getField()).toHaveDisplayValue('');
  });

  it('keeps text that has no entry, with a hint', async () => {
    await renderSignedInApp();

    await addIngredients(', ,');

    expect(getField()).toHaveDisplayValue(', ,');
    expect(screen.getByText(/can’t find a name/)).toBeOnTheScreen();
  });

  it('opens the camera while it is empty', async () => {
    await renderSignedInApp();

    await pressButton('Add from a photo');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('takes the focus when the route has shouldFocusField', async () => {
    await renderSignedInApp();
    await openTab('Ideas');

    await pressButton('Add ingredients');
    await advanceTime(1_000);

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });

  it('reports a merge', async () => {
    await renderSignedInApp({ pantryItems: [createPantryItem('lemon', { quantityText: '1' })] });

    await addIngredients('3 Lemons');

    expect(getPantryRowTexts()).toEqual(['Lemon | 1 + 3']);
    expect(screen.getByText('Merged with the lemon you already had.')).toBeOnTheScreen();
  });

  it('reverts a whole list on Undo', async () => {
    await renderSignedInApp({ pantryItems: [createPantryItem('lemon', { quantityText: '1' })] });
    await addIngredients('3 lemons, rice, eggs');

    await pressButton('Undo');

    expect(getPantryRowTexts()).toEqual(['Lemon | 1']);
  });
});

describe('preview', () => {
  it.each([
    ['6 eggs, rice', 'Adding 2'],
    ['6 eggs, rice', 'Eggs · 6'],
    ['leftover rice', 'Rice · leftover'],
    ['2 lemons', 'Lemons · 2 · already here'],
    [createNames(10).join(', '), '+2 more'],
  ])('of "%s" shows "%s"', async (text, expectedText) => {
    await renderSignedInApp({ pantryItems: [createPantryItem('lemon')] });

    await enterText(KITCHEN_FIELD, text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  it('complete the last entry and keep its quantity', async () => {
    await renderSignedInApp();
    await enterText(KITCHEN_FIELD, '6 eggs, 500 g boere');

    await pressButton('Complete as boerewors');

    expect(getField()).toHaveDisplayValue('6 eggs, 500 g boerewors, ');
  });

  it('include a name that was added before a restart', async () => {
    const services = await renderSignedInApp();
    await addIngredients('Ouma’s chutney');
    await restartApp(services);

    await enterText(KITCHEN_FIELD, 'oum');

    expect(screen.getByRole('button', { name: 'Complete as Ouma’s chutney' })).toBeOnTheScreen();
  });
});

describe('limits', () => {
  it('leave the entries past 200 items in the field, with the reason', async () => {
    await renderPantryOfSize(199);

    await addIngredients('rice, 6 eggs, leftover stew');

    expect(getField()).toHaveDisplayValue('6 eggs, leftover stew');
    expect(screen.getByText(/^Not added: eggs and stew\. .*200 items/)).toBeOnTheScreen();
  });

  it('leave a name over 60 characters in the field, with the reason', async () => {
    const longName = 'a'.repeat(61);
    await renderSignedInApp();

    await addIngredients(`rice, ${longName}`);

    expect(getField()).toHaveDisplayValue(longName);
    expect(screen.getByText(/^Not added: .*60 characters/)).toBeOnTheScreen();
  });

  it('allow a merge at 200 items', async () => {
    await renderPantryOfSize(200);

    await addIngredients('2 jars blend B1');

    expect(getPantryRowTexts()).toContain('Blend B1 | 2 jars');
  });
});

describe('"Get 3 ideas" with text in the field', () => {
  it('includes the text in the request', async () => {
    const { server } = await renderSignedInApp({ pantryItems: [createPantryItem('rice')] });
    await enterText(KITCHEN_FIELD, '6 eggs');

    await pressButton('Get 3 ideas');

    const [{ pantry }] = server.getRequestBodies('POST /generations');
    expect(pantry).toContainEqual({ name: 'eggs', quantityText: '6', isLeftover: false });
  });

  it('reports a rejected entry in a toast', async () => {
    await renderPantryOfSize(200);
    await enterText(KITCHEN_FIELD, '6 eggs');

    await pressButton('Get 3 ideas');

    expect(screen.getByRole('alert', { name: /Not added: eggs/ })).toBeOnTheScreen();
  });
});
