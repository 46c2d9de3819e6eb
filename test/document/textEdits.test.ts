import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import fc from 'fast-check';
import { isBlankText, limitTextLength, normalizeText, putTextFrame } from '@/document/textEdits';

/** One grapheme of 11 UTF-16 code units. */
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('normalizeText', () => {
  it.each([
    ['converts CRLF and CR to LF', 'a\r\nb\rc', 'a\nb\nc'],
    ['converts a paragraph separator to LF', 'a\u2029b', 'a\nb'],
    ['converts a tab to a space', 'a\tb', 'a b'],
    ['composes decomposed accents', 'Vie\u0323\u0302t', 'Vi\u1ec7t'],
    ['removes control codes', 'a\u0000\u007fb', 'ab'],
    ['removes a lone surrogate', 'a\ud83db', 'ab'],
    ['keeps joined emoji and variation selectors', `${FAMILY_EMOJI}❤️`, `${FAMILY_EMOJI}❤️`],
  ])('%s', (_title, input, expected) => {
    expect(normalizeText(input)).toBe(expected);
  });
});

describe('isBlankText', () => {
  it.each([
    ['', true],
    [' \n\u00a0', true],
    ['\u200b\u200d\ufe0f', true],
    [' . ', false],
  ])('for %j returns %s', (text, expected) => {
    expect(isBlankText(text)).toBe(expected);
  });
});

describe('limitTextLength', () => {
  it('keeps an emoji that ends exactly at the limit', () => {
    const text = 'a'.repeat(489) + FAMILY_EMOJI;

    expect(limitTextLength(text, '')).toBe(text);
  });

  it('drops a whole joined emoji that crosses the limit', () => {
    expect(limitTextLength('a'.repeat(495) + FAMILY_EMOJI, '')).toBe('a'.repeat(495));
  });

  it('shortens text pasted in the middle and keeps the existing end', () => {
    const start = 'a'.repeat(495);

    expect(limitTextLength(`${start}12345end`, `${start}end`)).toBe(`${start}12end`);
  });

  it('never exceeds the limit after an insertion', () => {
    const previousText = '🇯🇵😀ab'.repeat(62);
    const insertion = fc.stringOf(
      fc.constantFrom('a', '🇺', '🏽', '\u200d', '\u0301', FAMILY_EMOJI)
    );

    fc.assert(
      fc.property(insertion, fc.nat(248), (inserted, pairIndex) => {
        const text =
          previousText.slice(0, 2 * pairIndex) + inserted + previousText.slice(2 * pairIndex);
        expect(limitTextLength(text, previousText).length).toBeLessThanOrEqual(500);
      }),
      { seed: 1 }
    );
  });
});

describe('putTextFrame', () => {
  it('inserts the frame at zIndex', () => {
    const project = createProject({ frames: [createPhotoFrame()] });

    const { frames } = putTextFrame(project, createTextFrame(), 0);

    expect(frames.map(({ id }) => id)).toEqual(['text-1', 'photo-1']);
  });

  it('removes a frame whose text became blank', () => {
    const project = createProject({ frames: [createTextFrame()] });

    expect(putTextFrame(project, createTextFrame({ text: ' ' }), 0).frames).toEqual([]);
  });
});
