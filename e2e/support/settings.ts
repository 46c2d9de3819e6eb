import type { Page } from '@playwright/test';
import { getButton, launchApp } from './app';

/** Launches the app and opens the screen behind a button of Settings. */
export async function openFromSettings(page: Page, name: string): Promise<void> {
  await launchApp(page);
  await getButton(page, 'Settings').click();
  await getButton(page, name).click();
}
