import { fileURLToPath } from 'node:url';
import { type Font, openSync } from 'fontkit';
import { fillPath, transformMarkup } from './svg';

const FONT_FILES = {
  sans: '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf',
  serif:
    '@expo-google-fonts/playfair-display/600SemiBold_Italic/PlayfairDisplay_600SemiBold_Italic.ttf',
  display:
    '@expo-google-fonts/playfair-display/900Black_Italic/PlayfairDisplay_900Black_Italic.ttf',
  script: '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf',
  handwriting: '@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf',
};

export type FontName = keyof typeof FONT_FILES;

export interface TextStyle {
  font: FontName;
  /** In pixels. */
  size: number;
  /** In em. */
  letterSpacing?: number;
}

const loadedFonts = new Map<FontName, Font>();

function loadFont(fontName: FontName): Font {
  const font =
    loadedFonts.get(fontName) ?? openSync(fileURLToPath(import.meta.resolve(FONT_FILES[fontName])));
  if ('fonts' in font) {
    throw new Error(`font ${fontName} is a font collection`);
  }
  loadedFonts.set(fontName, font);
  return font;
}

interface TextLayout {
  /** Each outline has its origin on the baseline; `x` is its distance from the line's start. */
  glyphs: { outline: ReturnType<Font['getGlyph']>['path']; x: number; advance: number }[];
  width: number;
}

function layOutText(
  text: string,
  { font: fontName, size, letterSpacing = 0 }: TextStyle
): TextLayout {
  const font = loadFont(fontName);
  const scale = size / font.unitsPerEm;
  const run = font.layout(text, ['lnum']);
  const glyphs: TextLayout['glyphs'] = [];
  let x = 0;
  for (const [index, glyph] of run.glyphs.entries()) {
    const advance = run.positions[index].xAdvance * scale;
    glyphs.push({ outline: glyph.path.scale(scale, -scale), x, advance });
    x += advance + letterSpacing * size;
  }
  return { glyphs, width: x - letterSpacing * size };
}

export function measureText(text: string, style: TextStyle): number {
  return layOutText(text, style).width;
}

/** Returns one centered line as glyph outlines, so that rendering needs no installed font. */
export function getTextPath(text: string, style: TextStyle, baselineY = 0, centerX = 0): string {
  const { glyphs, width } = layOutText(text, style);
  return glyphs
    .map(({ outline, x }) => outline.translate(centerX + x - width / 2, baselineY).toSVG())
    .join('');
}

/** Spaces `text` around a whole circle, with its baseline at `radius`. */
export function drawCircularText(
  text: string,
  style: TextStyle,
  radius: number,
  color: string
): string {
  const spareLength = 2 * Math.PI * radius - measureText(text, style);
  const letterSpacing = spareLength / text.length / style.size;
  return layOutText(text, { ...style, letterSpacing })
    .glyphs.map(({ outline, x, advance }) =>
      transformMarkup(
        `rotate(${((x + advance / 2) / radius) * (180 / Math.PI) - 75})`,
        fillPath(outline.translate(-advance / 2, -radius).toSVG(), color)
      )
    )
    .join('');
}
