import type { Page } from '@playwright/test';

import { generateIdeas, openIdea } from './ideas';
import { pressButton } from './test';

/** From the Kitchen, starts cooking the most filling of three new ideas. */
export async function startCooking(page: Page) {
  await generateIdeas(page);
  await openIdea(page, 'Most filling');
  await pressButton(page, 'Start cooking');
}

export async function advanceToLastStep(page: Page) {
  const nextButton = page.getByRole('button', { name: 'Next', exact: true });
  await nextButton.waitFor();
  while (await nextButton.isVisible()) await pressButton(page, 'Next');
}
