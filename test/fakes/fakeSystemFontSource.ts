import type { SystemFontSource } from '@/services/SystemFontSource';

/** CanvasKit has no system fonts, so the preview and the tests supply their own. */
export function createFakeSystemFontSource(): SystemFontSource {
  return {
    families: {
      sys1: 'Noto Sans',
      sys2: 'Noto Serif',
      sys3: 'Noto Sans Mono',
      sys4: 'Roboto Condensed',
    },
    fontFiles: [],
  };
}
