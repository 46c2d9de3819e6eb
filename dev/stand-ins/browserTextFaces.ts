import { createFakeSystemFontSource } from '@test/fakes/fakeSystemFontSource';
import { Asset } from 'expo-asset';
import { INTERFACE_FONTS } from '@/theme/typography';

/**
 * Installs the seven text faces for the Text panel's chips. The browser fetches the CSS fonts of
 * expo-font again on first use, which fails offline; these take precedence over them.
 */
export async function installTextFaces(): Promise<void> {
  const { families, fontFiles } = createFakeSystemFontSource();
  const systemFiles = fontFiles.filter(({ family }) => Object.values(families).includes(family));
  const bundledFiles = Object.entries(INTERFACE_FONTS).map(([family, asset]) => ({
    family,
    uri: Asset.fromModule(asset).uri,
  }));
  await Promise.all(
    [...systemFiles, ...bundledFiles].map(async ({ family, uri }) => {
      document.fonts.add(await new FontFace(family, `url("${uri}")`).load());
    })
  );
}
