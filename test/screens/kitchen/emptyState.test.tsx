import { screen } from '@testing-library/react-native';

import { getPantryRowTexts } from '../../ingredientLists';
import { pressButton, renderSignedInApp } from '../../renderApp';

describe('empty pantry', () => {
  it('acceptance 1: shows the empty message and disables "Get 3 ideas"', async () => {
    await renderSignedInApp();

    expect(
      screen.getByText('Your kitchen is empty — add or photograph ingredients'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get 3 ideas' })).toBeDisabled();
  });

  it('enables "Get 3 ideas" after one starter', async () => {
    await renderSignedInApp();

    await pressButton('Add eggs');

    expect(screen.getByRole('button', { name: 'Get 3 ideas' })).toBeEnabled();
  });

  it('adds a second starter after the first', async () => {
    await renderSignedInApp();
    await pressButton('Add eggs');

    await pressButton('Add rice');

    expect(getPantryRowTexts().sort()).toEqual(['Eggs', 'Rice']);
  });

  it('does not offer an added starter again', async () => {
    await renderSignedInApp();

    await pressButton('Add eggs');

    expect(screen.queryByRole('button', { name: 'Add eggs' })).toBeNull();
  });
});
