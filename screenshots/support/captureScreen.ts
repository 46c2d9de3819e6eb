import type { Page } from '@playwright/test';
import { seedStorage, setSafeAreaInsets } from '../../e2e/support/app';
import { test } from '../../e2e/support/fixtures';

const PHONE_INSETS = { top: 47, bottom: 34 };

const VARIANTS = [
  { name: 'phone-dark', width: 390, height: 844, insets: PHONE_INSETS, appearance: 'dark' },
  { name: 'phone-light', width: 390, height: 844, insets: PHONE_INSETS, appearance: 'light' },
  { name: 'small', width: 320, height: 568, insets: { top: 20 }, appearance: 'dark' },
  {
    name: 'sideways',
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
    appearance: 'dark',
  },
  {
    name: 'foldable',
    width: 673,
    height: 841,
    insets: { top: 28, bottom: 16 },
    appearance: 'light',
  },
  { name: 'tablet', width: 1180, height: 820, insets: { top: 24, bottom: 20 }, appearance: 'dark' },
  { name: 'large', width: 1440, height: 900, insets: { top: 24, bottom: 20 }, appearance: 'light' },
];
const MAX_CAPTURE_COUNT = 12;

/** A comma-separated list of variant names; the default is all of them. */
const SELECTED_NAMES = process.env.VARIANTS?.split(',');

type CaptureScreen = (fileName: string) => Promise<void>;

/** Runs in the page. A lazy image loads only once the browser has seen it in view. */
async function loadImages(): Promise<void> {
  const images = [...document.images].map((image) => Object.assign(image, { loading: 'eager' }));
  await Promise.allSettled(images.map((image) => image.decode()));
}

/** Captures until two consecutive images match, which a spinner never does. */
async function captureSettledPage(page: Page, path: string): Promise<void> {
  let previous: Buffer | undefined;
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }))
    );
    await page.evaluate(loadImages);
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previous?.equals(image)) {
      return;
    }
    previous = image;
  }
}

/** Runs `runFlow` on a phone in both themes and, for a main flow, at every other window size. */
export function defineScreenshotFlow(
  title: string,
  { isMain }: { isMain: boolean },
  runFlow: (page: Page, captureScreen: CaptureScreen) => Promise<void>
): void {
  const variants = VARIANTS.filter(
    ({ name }) => (isMain || name.startsWith('phone')) && (SELECTED_NAMES?.includes(name) ?? true)
  );
  for (const { name, width, height, insets, appearance } of variants) {
    test(`${title} (${name})`, async ({ page }) => {
      await page.setViewportSize({ width, height });
      await setSafeAreaInsets(page, insets);
      await seedStorage(page, { appearance });
      await runFlow(page, (fileName) =>
        captureSettledPage(page, `screenshots/output/${name}/${fileName}.png`)
      );
    });
  }
}
