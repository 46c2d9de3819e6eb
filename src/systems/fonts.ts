import { Skia } from '@shopify/react-native-skia';
import type { SceneFonts } from '@/rendering/text/SceneFonts';
import type { Services } from '@/services/Services';

export interface FontStore {
  loadFonts(): Promise<SceneFonts>;
}

export function createFontStore({ systemFontSource }: Services): FontStore {
  return {
    loadFonts: async () => ({
      provider: Skia.TypefaceFontProvider.Make(),
      systemFamilies: systemFontSource.families,
    }),
  };
}
