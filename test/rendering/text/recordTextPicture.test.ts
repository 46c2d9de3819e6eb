import { createProject, createTextFrame } from '@test/builders';
import { createFakeServices } from '@test/fakes/FakeServices';
import { getLineBounds } from '@test/lineBounds';
import { getColorDistance, getMismatchRatio, getPixelColor, type Pixels } from '@test/pixels';
import { renderScene } from '@test/renderScene';
import { TEXT_FACES, type TextFrame } from '@/document/schema';

/** Exports dark text on white, centered on the canvas. */
function renderText(overrides: Partial<TextFrame>, slideCount = 1): Promise<Pixels> {
  const frames = [createTextFrame({ x: slideCount / 2, ...overrides })];
  return renderScene(createProject({ slideCount, frames }), createFakeServices());
}

async function measureDrawnWidth(overrides: Partial<TextFrame>): Promise<number> {
  const [{ left, right }] = getLineBounds(await renderText(overrides));
  return right - left;
}

it('draws each of the seven faces in a different typeface', async () => {
  const widths = await Promise.all(TEXT_FACES.map((face) => measureDrawnWidth({ face })));

  expect(new Set(widths).size).toBe(7);
});

// Missing glyphs all look alike, so two texts of one length differ only if the glyphs exist.
it.each([
  ['Vietnamese', 'ệẩữ', 'ỗặỹ'],
  ['Cyrillic', 'Жук', 'Юля'],
  ['Chinese', '你好', '世界'],
  ['Japanese', 'なつ', 'ウミ'],
  ['Korean', '여름', '바다'],
  ['Arabic', 'صيف', 'بحر'],
  ['emoji', '🌊', '🍋'],
])('draws %s glyphs', async (_script, firstText, secondText) => {
  const first = await renderText({ text: firstText });
  const second = await renderText({ text: secondText });

  expect(getMismatchRatio(first, second, 32)).toBeGreaterThan(0.002);
});

it('draws a joined emoji as one glyph', async () => {
  expect(await measureDrawnWidth({ text: '👨‍👩‍👧‍👦', sizePt: 48 })).toBeLessThan(190);
});

it('draws no outline over an emoji', async () => {
  const plain = await renderText({ text: '🍋' });

  const outlined = await renderText({ text: '🍋', outlineWidth: 8, outlineColor: '#0000FF' });

  expect(getMismatchRatio(outlined, plain, 80)).toBe(0);
});

it('extends a 4 pt outline 12 px on each side of a script swash', async () => {
  const swash = {
    text: 'Jf',
    face: 'bundledScript',
    sizePt: 96,
    width: 0.5,
    align: 'left',
  } as const;
  const plainWidth = await measureDrawnWidth(swash);

  const outlinedWidth = await measureDrawnWidth({
    ...swash,
    outlineWidth: 4,
    outlineColor: '#111111',
  });

  expect(Math.abs(outlinedWidth - plainWidth - 24)).toBeLessThanOrEqual(1);
});

it('draws the part of a swash that lies on the previous slide', async () => {
  const swash = { text: 'j', face: 'bundledScript', sizePt: 200, align: 'left' } as const;

  const pixels = await renderText({ ...swash, x: 1.45, width: 0.89 }, 2);

  expect(Math.min(...getLineBounds(pixels).map(({ left }) => left))).toBeLessThan(1075);
});

it('draws text that crosses a divider like text within a slide', async () => {
  const [whole] = getLineBounds(await renderText({}));

  const [crossing] = getLineBounds(await renderText({}, 2));

  expect(crossing).toEqual({ ...whole, left: whole.left + 540, right: whole.right + 540 });
});

it('breaks a word that is wider than its frame and draws every letter', async () => {
  const pixels = await renderText({ text: 'HHHH', width: 0.2 });

  expect(getLineBounds(pixels)).toHaveLength(4);
});

it('draws lining numerals in the headline face', async () => {
  const [capital] = getLineBounds(await renderText({ text: 'H' }));

  const [digits] = getLineBounds(await renderText({ text: '479' }));

  expect(Math.abs(digits.bottom - capital.bottom)).toBeLessThanOrEqual(3);
});

it('fills the backing behind a line', async () => {
  const pixels = await renderText({ text: 'I   I', backingColor: '#C5603F' });

  expect(getPixelColor(pixels, 540, 675)).toEqual([197, 96, 63]);
});

it('leaves a blank line without backing', async () => {
  const pixels = await renderText({ text: 'One\n\nTwo', backingColor: '#C5603F' });

  expect(getPixelColor(pixels, 540, 675)).toEqual([255, 255, 255]);
});

it('darkens the area beside a letter with the shadow', async () => {
  const pixels = await renderText({ text: 'I', color: '#FFFFFF', hasShadow: true });

  expect(getColorDistance(getPixelColor(pixels, 553, 675), [255, 255, 255])).toBeGreaterThan(30);
});
