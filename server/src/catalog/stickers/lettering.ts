import { type ColorName, PALETTE } from '../../drawing/palette';
import { addShadow } from '../../drawing/paper';
import { fillPath, strokePath, transformMarkup } from '../../drawing/svg';
import { type FontName, getTextPath, measureText } from '../../drawing/text';
import type { StickerEntry } from '../catalogTypes';
import { createStickerEntry } from './stickerDesign';

/** Lettering is as wide as this, in pixels, unless that needs a size above `MAX_FONT_SIZE`. */
const LETTERING_WIDTH = 520;
const MAX_FONT_SIZE = 210;
const LINE_HEIGHTS: Partial<Record<FontName, number>> = { handwriting: 0.74, script: 0.98 };
const DEFAULT_LINE_HEIGHT = 0.9;

interface Phrase {
  /** A line break separates lines. */
  text: string;
  font: FontName;
  /** Makes a die-cut sticker in this color, rather than plain white and black lettering. */
  dieCutColor?: ColorName;
  keywords?: string;
  themes?: string;
}

const PHRASES: Phrase[] = [
  { text: 'photo\ndump', font: 'display', dieCutColor: 'blue', themes: 'featured' },
  { text: 'little\nmoments', font: 'serif', themes: 'featured' },
  { text: 'hello\nsummer', font: 'display', dieCutColor: 'orange', themes: 'summer' },
  { text: 'Memories', font: 'script', themes: 'family' },
  { text: 'good\nvibes', font: 'display', dieCutColor: 'pink', themes: 'featured' },
  { text: 'life\nlately', font: 'handwriting' },
  { text: 'love', font: 'display', dieCutColor: 'red', themes: 'love' },
  { text: 'golden\nhour', font: 'serif', keywords: 'sunset', themes: 'summer' },
  { text: 'happy\nbirthday', font: 'display', dieCutColor: 'pink', themes: 'birthday' },
  { text: 'Just\nMarried', font: 'script', themes: 'wedding' },
  { text: 'bon\nvoyage', font: 'display', dieCutColor: 'green', themes: 'travel vacation' },
  { text: 'love\nyou', font: 'handwriting', themes: 'love' },
  { text: 'but first,\ncoffee', font: 'display', dieCutColor: 'brown', themes: 'coffee' },
  { text: 'Make\na wish', font: 'script', themes: 'birthday' },
  { text: 'cheers!', font: 'display', dieCutColor: 'gold', themes: 'party wedding' },
  { text: 'save\nthe date', font: 'serif', themes: 'wedding' },
  { text: 'weekend', font: 'display', dieCutColor: 'terracotta' },
  { text: 'wish you\nwere here', font: 'handwriting', keywords: 'postcard', themes: 'travel' },
  { text: 'yum!', font: 'display', dieCutColor: 'red', themes: 'food' },
  { text: 'slow\nmornings', font: 'serif', themes: 'coffee' },
  { text: 'besties', font: 'display', dieCutColor: 'pink', keywords: 'best', themes: 'friend' },
  { text: 'Thank you', font: 'script', keywords: 'thanks' },
  { text: 'stay\ncozy', font: 'display', dieCutColor: 'terracotta', themes: 'autumn fall winter' },
  { text: 'best day\never', font: 'handwriting', themes: 'wedding' },
  { text: 'Congrats', font: 'script', keywords: 'congratulations graduation' },
  { text: 'merry &\nbright', font: 'display', dieCutColor: 'green', themes: 'christmas' },
  { text: 'xoxo', font: 'handwriting', keywords: 'love kiss' },
  { text: 'before', font: 'handwriting' },
  { text: 'after', font: 'handwriting' },
];

const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday';
const MONTHS = `January February March April May June July August September October November
  December`;

function drawPhrase({ text, font, dieCutColor }: Phrase, color: string): string {
  const lines = text.split('\n');
  const widthsInEm = lines.map((line) => measureText(line, { font, size: 1 }));
  const size = Math.min(LETTERING_WIDTH / Math.max(...widthsInEm), MAX_FONT_SIZE);
  const lineHeight = size * (LINE_HEIGHTS[font] ?? DEFAULT_LINE_HEIGHT);
  const path = lines
    .map((line, index) => getTextPath(line, { font, size }, index * lineHeight))
    .join('');
  if (!dieCutColor) {
    return fillPath(path, color);
  }
  // The backing closes the gaps that the outline leaves between lines and letters.
  const backingWidth = (Math.min(...widthsInEm) - 0.3) * size;
  const backing = `M${-backingWidth / 2} ${-0.45 * size}h${backingWidth}
    V${(lines.length - 1) * lineHeight}h${-backingWidth}Z`;
  const border =
    fillPath(backing, PALETTE.white) + strokePath(path + backing, PALETTE.white, size * 0.38);
  return transformMarkup('rotate(-6)', addShadow(border) + fillPath(path, color));
}

function createPhrases(words: string, font: FontName, keywords: string): Phrase[] {
  return words.split(/\s+/).map((text) => ({ text, font, keywords }));
}

export function getLetteringEntries(): StickerEntry[] {
  return [
    ...PHRASES,
    ...createPhrases(WEEKDAYS, 'handwriting', 'weekday day week date'),
    ...createPhrases(MONTHS, 'serif', 'month recap calendar date'),
  ].map((phrase) =>
    createStickerEntry(phrase.dieCutColor ? 'die-cut' : 'lettering', 'word text quote', {
      title: phrase.text.replace('\n', ' '),
      keywords: phrase.keywords,
      themes: phrase.themes,
      colors: phrase.dieCutColor ? [phrase.dieCutColor] : ['black', 'white'],
      drawMarkup: (color) => drawPhrase(phrase, color),
    })
  );
}
