import { ObservableHint, type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import { type SkData, Skia, type SkTypeface } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import type { Frame, TextFace } from '@/document/schema';
import type { TextStyle } from '@/document/textEdits';
import type { SceneFonts } from '@/rendering/text/SceneFonts';
import type { Services } from '@/services/Services';
import { INTERFACE_FONTS } from '@/theme/typography';

/** Matches a character outside Latin, Greek, Cyrillic, punctuation and currency signs. */
const FALLBACK_CHARACTER_PATTERN = /[\u0530-\u1dff\u203c\u2049\u20c1-\uffff]/;

export interface FontStore {
  /** Null before the first load. The value is replaced when fallback fonts are added. */
  sceneFonts$: ObservablePrimitive<SceneFonts | null>;
  /** The style of the text edited last, in any project. New text starts with it. */
  lastTextStyle$: ObservablePrimitive<TextStyle | null>;
  /** Resolves with all seven faces, and any fallback fonts that the text in `frames` needs. */
  loadFonts(frames: readonly Frame[]): Promise<SceneFonts>;
}

interface FontLoader {
  family: string;
  loadData(): Promise<SkData>;
  loadTypeface(): Promise<SkTypeface>;
}

/** Shares one promise among all calls. After a rejection, the next call tries again. */
function memoizeLoad<T>(loadValue: () => Promise<T>): () => Promise<T> {
  let promise: Promise<T> | undefined;
  return () => {
    promise ??= loadValue().catch((error: unknown) => {
      promise = undefined;
      throw error;
    });
    return promise;
  };
}

function createFontLoader(family: string, source: number | string): FontLoader {
  const loadData = memoizeLoad(async () => {
    // In an Android release build the asset is a raw resource; this copies it to a file.
    const asset = await Asset.fromModule(source).downloadAsync();
    return Skia.Data.fromURI(asset.localUri ?? asset.uri);
  });
  const loadTypeface = memoizeLoad(async () => {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await loadData());
    if (!typeface) {
      throw new Error(`The font file of family "${family}" is not a valid typeface`);
    }
    return typeface;
  });
  return { family, loadData, loadTypeface };
}

export function createFontStore({
  systemFontSource,
}: Pick<Services, 'systemFontSource'>): FontStore {
  const sceneFonts$ = observablePrimitive<SceneFonts | null>(null);
  const families: Record<TextFace, string> = {
    bundledSerif: 'PlayfairDisplay_600SemiBold',
    bundledSans: 'Montserrat_500Medium',
    bundledScript: 'GreatVibes_400Regular',
    ...systemFontSource.families,
  };
  const { fontFiles } = systemFontSource;
  const allLoaders = [
    ...Object.entries(INTERFACE_FONTS).map(([family, asset]) => createFontLoader(family, asset)),
    ...fontFiles.map(({ family, uri }) => createFontLoader(family, uri)),
  ];
  const faceLoaders = allLoaders.filter(({ family }) => Object.values(families).includes(family));

  async function publishFonts(loaders: FontLoader[]): Promise<SceneFonts> {
    const provider = Skia.TypefaceFontProvider.Make();
    for (const { family, loadTypeface } of loaders) {
      provider.registerFont(await loadTypeface(), family);
    }
    const fonts = { provider, families, fallbackFamilies: fontFiles.map(({ family }) => family) };
    // Legend State would otherwise traverse the provider to find changes.
    sceneFonts$.set(ObservableHint.opaque(fonts));
    return fonts;
  }

  const loadFaces = memoizeLoad(() => {
    // No drawing waits for this. A failed read is repeated, and reported, when text needs the file.
    void Promise.allSettled(allLoaders.map(({ loadData }) => loadData()));
    return publishFonts(faceLoaders);
  });

  const loadFacesAndFallbacks = memoizeLoad(async () => {
    const fonts = await loadFaces();
    return allLoaders.length > faceLoaders.length ? publishFonts(allLoaders) : fonts;
  });

  return {
    sceneFonts$,
    lastTextStyle$: observablePrimitive<TextStyle | null>(null),
    loadFonts(frames) {
      // Fallback fonts are tens of megabytes, so Skia receives them only when text needs them.
      const needsFallback = frames.some(
        (frame) => frame.kind === 'text' && FALLBACK_CHARACTER_PATTERN.test(frame.text)
      );
      return needsFallback ? loadFacesAndFallbacks() : loadFaces();
    },
  };
}
