import { createSampleProject } from '@test/sampleProject';
import { getButton, grantPro, seedProjects } from '../e2e/support/app';
import { openFromSettings } from '../e2e/support/settings';
import { defineScreenshotFlow } from './support/captureScreen';

defineScreenshotFlow('paywall', { isMain: true }, async (page, captureScreen) => {
  await seedProjects(page, [createSampleProject()]);
  await openFromSettings(page, 'Unlock');
  await page.getByTestId('scene-thumbnail').nth(3).waitFor();
  await captureScreen('paywall');
  await getButton(page, 'Close').click();
  await captureScreen('settings');
  await getButton(page, 'Report a problem').click();
  await captureScreen('report');
});

defineScreenshotFlow('paywall states', { isMain: false }, async (page, captureScreen) => {
  await openFromSettings(page, 'Unlock');
  await getButton(page, 'Restore').click();
  await captureScreen('paywall-nothing-to-restore');
  for (const result of ['failed', 'pending'] as const) {
    await page.evaluate((nextResult) => devControls.setPurchaseResult(nextResult), result);
    await getButton(page, 'Continue').click();
    await captureScreen(`paywall-${result}`);
  }
  await page.evaluate(() => {
    devControls.services.billing.purchase = () => new Promise(() => {});
    devControls.setStoreReachable(false);
  });
  await getButton(page, 'Continue').click();
  await captureScreen('paywall-purchasing');
  await getButton(page, 'Close').click();
  await getButton(page, 'Unlock').click();
  await captureScreen('paywall-unreachable');
  await page.evaluate(() => {
    devControls.services.billing.getProducts = () => new Promise(() => {});
  });
  await getButton(page, 'Try again').click();
  await captureScreen('paywall-loading');
});

defineScreenshotFlow('settings states', { isMain: false }, async (page, captureScreen) => {
  await openFromSettings(page, 'Privacy');
  await captureScreen('privacy');
  await getButton(page, 'Back').click();
  await grantPro(page);
  await captureScreen('settings-pro');
  await getButton(page, 'Licenses').click();
  await getButton(page, 'Fluent Emoji').click();
  await captureScreen('licenses');
  await getButton(page, 'Back').click();
  await getButton(page, 'Report a problem').click();
  await getButton(page, 'Send').click();
  await captureScreen('report-invalid');
  await page
    .getByRole('textbox', { name: 'What happened?' })
    .fill('Slide 3 saved without its title.');
  await page.getByRole('switch').click();
  await getButton(page, 'Send').click();
  await captureScreen('report-opened');
  await page.evaluate(() => devControls.setMailAvailable(false));
  await getButton(page, 'Send').click();
  await captureScreen('report-no-mail');
});
