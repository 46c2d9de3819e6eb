import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { SystemFace } from '@/services/SystemFontSource';

export interface SceneFonts {
  provider: SkTypefaceFontProvider;
  systemFamilies: Record<SystemFace, string>;
}
