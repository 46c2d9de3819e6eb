import { createProject, createTextFrame } from '@test/builders';
import { createFakeServices } from '@test/fakes/FakeServices';
import { scaleFrame } from '@/document/frameScale';
import { TEXT_FACES, type TextFrame } from '@/document/schema';
import { reflowText } from '@/rendering/text/reflowText';
import type { SceneFonts } from '@/rendering/text/SceneFonts';
import { getBackingPolygons } from '@/rendering/text/textBacking';
import { isolateOpposingLines, isRightToLeft } from '@/rendering/text/textDirection';
import { buildParagraph, fitTextHeight } from '@/rendering/text/textLayout';
import { createFontStore } from '@/systems/fonts';

const SENTENCE = 'A slow summer along the western coast';

let fonts: SceneFonts;

beforeAll(async () => {
  fonts = await createFontStore(createFakeServices()).loadFonts([createTextFrame({ text: 'صيف' })]);
});

function getLines(frame: TextFrame): string[] {
  return buildParagraph(frame, fonts)
    .getLineMetrics()
    .map((line) => frame.text.slice(line.startIndex, line.endExcludingWhitespaces));
}

function editText(frame: TextFrame, changes: Partial<TextFrame>): TextFrame {
  return reflowText(frame, { ...frame, ...changes }, { canvas: createProject(), fonts });
}

function typeNewText(text: string, overrides: Partial<TextFrame> = {}): TextFrame {
  return editText(createTextFrame({ text: '', ...overrides }), { text });
}

describe('layout', () => {
  it.each(TEXT_FACES)('keeps the line breaks of %s at every pinch scale', (face) => {
    const frame = typeNewText(SENTENCE, { face });

    const layouts = [0.25, 0.61, 1, 1.37, 4].map((scale) =>
      getLines(scaleFrame(frame, scale)).join('|')
    );

    expect(new Set(layouts).size).toBe(1);
  });

  it('sets the height from the line count', () => {
    const frame = createTextFrame({ text: 'West\nCoast', sizePt: 36 });

    expect(fitTextHeight(frame, fonts).height).toBeCloseTo(0.232);
  });

  it('adds no height for a trailing line break', () => {
    const frame = createTextFrame({ text: 'West\n', sizePt: 36 });

    expect(fitTextHeight(frame, fonts).height).toBeCloseTo(0.126);
  });
});

describe('direction', () => {
  it.each([
    ['Frieze مرحبا', false],
    ['مرحبا Frieze', true],
    ['2027 🌊 שלום', true],
    ['東京 مرحبا', false],
    ['2027', false],
  ])('treats %j as right-to-left: %s', (text, expected) => {
    expect(isRightToLeft(text)).toBe(expected);
  });

  it('draws a Latin word to the left of the Arabic word before it', () => {
    const paragraph = buildParagraph(createTextFrame({ text: 'صيف Sun' }), fonts);

    expect(paragraph.getRectsForRange(4, 7)[0].x).toBeLessThan(
      paragraph.getRectsForRange(0, 3)[0].x
    );
  });

  it('isolates a line whose direction differs from the first', () => {
    expect(isolateOpposingLines('Sun!\nصيف!')).toBe('Sun!\n\u2067صيف!\u2069');
  });
});

describe('reflowText', () => {
  it('fits the frame closely around short text', () => {
    expect(typeNewText('Summer').width).toBeCloseTo(0.588);
  });

  it('wraps new text within the slide', () => {
    expect(getLines(typeNewText(SENTENCE))).toEqual([
      'A slow',
      'summer',
      'along the',
      'western coast',
    ]);
  });

  it('wraps Chinese, which has no spaces, at its original size', () => {
    expect(getLines(typeNewText('我们在海边度过夏天'))).toEqual(['我们在海边度', '过夏天']);
  });

  it('keeps new text centered on its slide', () => {
    expect(typeNewText(SENTENCE, { x: 1.5, align: 'left' })).toMatchObject({ x: 1.5, y: 0.625 });
  });

  it('keeps the top left corner of left-aligned text that was moved', () => {
    const frame = { ...typeNewText('West', { align: 'left' }), x: 0.3, y: 0.2 };

    const edited = editText(frame, { text: 'Western\nCoast' });

    expect([edited.x - edited.width / 2, edited.y - edited.height / 2]).toEqual([
      expect.closeTo(0.3 - frame.width / 2),
      expect.closeTo(0.2 - frame.height / 2),
    ]);
  });

  it('keeps growing text on its slide', () => {
    const frame = { ...typeNewText('W'), x: 0.85 };

    const edited = editText(frame, { text: 'Western' });

    expect(edited.x + edited.width / 2).toBeCloseTo(1);
  });

  it('keeps a wrap width that the user set', () => {
    expect(editText(createTextFrame({ x: 1, width: 1.6 }), { text: SENTENCE }).width).toBeCloseTo(
      1.6
    );
  });

  it('scales a wrap width that the user set along with the size', () => {
    expect(editText(createTextFrame({ width: 0.8, sizePt: 48 }), { sizePt: 24 }).width).toBeCloseTo(
      0.4
    );
  });

  it('re-wraps within the slide when the size grows', () => {
    expect(getLines(editText(typeNewText('West Coast'), { sizePt: 90 }))).toEqual([
      'West',
      'Coast',
    ]);
  });

  it('keeps a word whole at the largest size', () => {
    expect(getLines(editText(typeNewText('Summer'), { sizePt: 200 }))).toEqual(['Summer']);
  });

  it('keeps a word wider than a slide on the canvas', () => {
    const edited = editText(typeNewText('Summer'), { sizePt: 200 });

    expect(edited.x - edited.width / 2).toBeCloseTo(0);
  });

  it('reduces the size so that a long typed word fits the slide', () => {
    const frame = typeNewText('Congratulations');

    expect([getLines(frame), frame.width <= 1]).toEqual([['Congratulations'], true]);
  });

  it.each([
    ['words', 'summer '.repeat(71)],
    ['letters', 'W'.repeat(500)],
    ['ideographs', '夏'.repeat(500)],
  ])('fits 500 pasted characters of %s on the slide', (_kind, text) => {
    const { width, height } = typeNewText(text);

    expect(Math.max(width, height / 1.25)).toBeLessThanOrEqual(1);
  });

  it('keeps a large size that the user chose before typing', () => {
    expect(typeNewText('Summer', { sizePt: 160 }).sizePt).toBe(160);
  });

  it('keeps the geometry when only the color changes', () => {
    expect(editText(createTextFrame(), { color: '#FF0000' })).toEqual(
      createTextFrame({ color: '#FF0000' })
    );
  });
});

describe('getBackingPolygons', () => {
  const line = { left: 0, width: 1000, height: 200 };

  it('draws one rectangle around lines of similar width', () => {
    expect(getBackingPolygons([line, { ...line, width: 980 }])).toEqual([
      [
        { x: 1048, y: -20 },
        { x: 1048, y: 420 },
        { x: -48, y: 420 },
        { x: -48, y: -20 },
      ],
    ]);
  });

  it('steps inward below a longer line', () => {
    expect(getBackingPolygons([line, { ...line, width: 400 }])[0]).toContainEqual({
      x: 448,
      y: 220,
    });
  });
});
