import { NotoColorEmoji_400Regular } from '@expo-google-fonts/noto-color-emoji/400Regular';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansKR_400Regular } from '@expo-google-fonts/noto-sans-kr/400Regular';
import { NotoSansMono_400Regular } from '@expo-google-fonts/noto-sans-mono/400Regular';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import { RobotoCondensed_400Regular } from '@expo-google-fonts/roboto-condensed/400Regular';
import { Asset } from 'expo-asset';
import type { SystemFontSource } from '@/services/SystemFontSource';

/** In fallback order. Emoji precede the CJK fonts, which have monochrome forms of some. */
const FONT_ASSETS = {
  NotoSans: NotoSans_400Regular,
  NotoSansArabic: NotoSansArabic_400Regular,
  NotoColorEmoji: NotoColorEmoji_400Regular,
  NotoSansSC: NotoSansSC_400Regular,
  NotoSansKR: NotoSansKR_400Regular,
  NotoSerif: NotoSerif_400Regular,
  NotoSansMono: NotoSansMono_400Regular,
  RobotoCondensed: RobotoCondensed_400Regular,
};

/** CanvasKit has no system fonts, so the preview and the tests supply their own. */
export function createFakeSystemFontSource(): SystemFontSource {
  return {
    families: {
      sys1: 'NotoSans',
      sys2: 'NotoSerif',
      sys3: 'NotoSansMono',
      sys4: 'RobotoCondensed',
    },
    fontFiles: Object.entries(FONT_ASSETS).map(([family, asset]) => ({
      family,
      uri: Asset.fromModule(asset).uri,
    })),
  };
}
