import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../renderApp';

/** Opens one of the latest ideas, or else a saved recipe. */
export async function openRecipe(title: string) {
  const name = `Open ${title}`;
  await openTab('Ideas');
  if (!screen.queryByRole('button', { name })) await openTab('Saved');
  await pressButton(name);
}
