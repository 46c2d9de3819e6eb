import { Skia } from '@shopify/react-native-skia';
import { createTextFrame } from '@test/builders';
import { createFakeSystemFontSource } from '@test/fakes/fakeSystemFontSource';
import { createFontStore } from '@/systems/fonts';

const systemFontSource = createFakeSystemFontSource();

afterEach(() => jest.restoreAllMocks());

it('registers only the seven faces for Latin and Cyrillic text', async () => {
  const store = createFontStore({ systemFontSource });

  const { provider } = await store.loadFonts([createTextFrame({ text: 'Été, Việt — лето' })]);

  expect(provider.countFamilies()).toBe(7);
});

it('publishes the fallback fonts once text needs them', async () => {
  const store = createFontStore({ systemFontSource });
  await store.loadFonts([]);

  await store.loadFonts([createTextFrame({ text: '夏' })]);

  expect(store.sceneFonts$.peek()?.provider.countFamilies()).toBe(11);
});

it('registers only the bundled faces on a device that has system fonts', async () => {
  const store = createFontStore({ systemFontSource: { ...systemFontSource, fontFiles: [] } });

  const { provider } = await store.loadFonts([createTextFrame({ text: '夏' })]);

  expect(provider.countFamilies()).toBe(3);
});

it('names the family of a font file that is not a typeface', async () => {
  jest.spyOn(Skia.Typeface, 'MakeFreeTypeFaceFromData').mockReturnValueOnce(null);

  await expect(createFontStore({ systemFontSource }).loadFonts([])).rejects.toThrow(
    'The font file of family "GreatVibes_400Regular" is not a valid typeface'
  );
});

it('loads the fonts on the next call after a failed read', async () => {
  const store = createFontStore({ systemFontSource });
  const readSpy = jest.spyOn(Skia.Data, 'fromURI').mockRejectedValue(new Error('Read failed'));
  await expect(store.loadFonts([])).rejects.toThrow('Read failed');
  readSpy.mockRestore();

  const { provider } = await store.loadFonts([]);

  expect(provider.countFamilies()).toBe(7);
});
