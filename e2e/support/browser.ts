import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [
      // Skia needs WebGL, which a machine without a GPU gets from the software rasterizer.
      '--enable-unsafe-swiftshader',
      '--disable-quic',
      // Phones draw text unhinted and in grayscale.
      '--font-render-hinting=none',
      '--disable-lcd-text',
    ],
  };
}
