import { test, type Page } from '@playwright/test';

const ANIMATION_SETTLE_TIME_MS = 900;

export async function captureScreenshot(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_SETTLE_TIME_MS);
  await page.screenshot({ path: `${test.info().project.metadata.outputDirectory}/${name}.png` });
}
