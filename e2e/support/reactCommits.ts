import type { Page } from '@playwright/test';

declare global {
  var reactCommitCount: number;
}

/** Counts the commits of every React renderer, Skia's too. Call it before the app launches. */
export async function installCommitCounter(page: Page): Promise<void> {
  await page.addInitScript(() => {
    globalThis.reactCommitCount = 0;
    const devToolsHook = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot() {
        globalThis.reactCommitCount += 1;
      },
    };
    Object.assign(globalThis, { __REACT_DEVTOOLS_GLOBAL_HOOK__: devToolsHook });
  });
}

export function getCommitCount(page: Page): Promise<number> {
  return page.evaluate(() => reactCommitCount);
}
