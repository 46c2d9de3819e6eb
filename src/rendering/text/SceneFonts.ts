import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { TextFace } from '@/document/schema';

/** Immutable, so a worklet can capture it. */
export interface SceneFonts {
  provider: SkTypefaceFontProvider;
  families: Record<TextFace, string>;
  /** Tried in order for characters that a face lacks. A phone then tries its system fonts. */
  fallbackFamilies: string[];
}
