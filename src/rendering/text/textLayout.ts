// Gestures call these functions on the UI thread. Worklets are not hoisted: declare before use.

import {
  Skia,
  type SkPaint,
  type SkParagraph,
  type SkTextStyle,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';
import { SLIDE_WIDTH_PT } from '@/document/formats';
import type { TextFace, TextFrame } from '@/document/schema';
import type { SceneFonts } from '@/rendering/text/SceneFonts';
import { isolateOpposingLines, isRightToLeft } from '@/rendering/text/textDirection';

/**
 * All text is laid out at this font size and then scaled, so line breaks depend only on the ratio
 * of width to size: zooming, pinching and exporting cannot change them.
 */
export const LAYOUT_FONT_SIZE = 200;
/** Between the frame's edge and the text, in layout units. The backing fills it. */
export const TEXT_PADDING = { x: 48, y: 20 };

const LINE_HEIGHTS: Record<TextFace, number> = {
  bundledSerif: 1.06,
  bundledSans: 1.2,
  bundledScript: 1.2,
  sys1: 1.2,
  sys2: 1.22,
  sys3: 1.28,
  sys4: 1.12,
};
/** Stacked Vietnamese accents, Arabic, Indic scripts, CJK and emoji collide below this height. */
const TALL_SCRIPT_LINE_HEIGHT = 1.32;

const TEXT_ALIGNMENTS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };

/** In slide widths, including the padding. */
interface TextMetrics {
  height: number;
  longestLineWidth: number;
  longestWordWidth: number;
}

/** Returns the size of one layout unit, in slide widths. */
export function getLayoutScale({ sizePt }: TextFrame): number {
  'worklet';
  return sizePt / SLIDE_WIDTH_PT / LAYOUT_FONT_SIZE;
}

// Native Skia throws on a style property whose value is undefined.
function buildSkiaTextStyle({ text, face, color }: TextFrame, fonts: SceneFonts): SkTextStyle {
  'worklet';
  const hasTallScript = /[\u0590-\u1eff\u2e80-\uffff]/.test(text);
  return {
    color: Skia.Color(color),
    fontFamilies: [fonts.families[face], ...fonts.fallbackFamilies],
    fontSize: LAYOUT_FONT_SIZE,
    fontFeatures: [{ name: 'lnum', value: 1 }],
    heightMultiplier: hasTallScript ? TALL_SCRIPT_LINE_HEIGHT : LINE_HEIGHTS[face],
    halfLeading: true,
  };
}

/** Returns the wrapped text in layout units. `paint` replaces its fill. The caller disposes it. */
export function buildParagraph(frame: TextFrame, fonts: SceneFonts, paint?: SkPaint): SkParagraph {
  'worklet';
  const builder = Skia.ParagraphBuilder.Make(
    {
      textAlign: TEXT_ALIGNMENTS[frame.align],
      textDirection: isRightToLeft(frame.text) ? TextDirection.RTL : TextDirection.LTR,
    },
    fonts.provider
  );
  builder.pushStyle(buildSkiaTextStyle(frame, fonts), paint);
  // A no-break space gives blank text the metrics of one line.
  builder.addText(isolateOpposingLines(frame.text.trimEnd()) || '\u00a0');
  const paragraph = builder.build();
  // Despite its type, the native builder has no dispose method.
  builder.dispose?.();
  const wrapWidth = Math.round(frame.width / getLayoutScale(frame)) - 2 * TEXT_PADDING.x;
  paragraph.layout(Math.max(wrapWidth, 1));
  return paragraph;
}

export function measureText(frame: TextFrame, fonts: SceneFonts): TextMetrics {
  'worklet';
  const scale = getLayoutScale(frame);
  // Skia can wrap a line that fits exactly, so each width has one spare unit.
  const convertWidth = (width: number): number =>
    (Math.ceil(Math.max(width, 0)) + 1 + 2 * TEXT_PADDING.x) * scale;
  const paragraph = buildParagraph(frame, fonts);
  const height = (paragraph.getHeight() + 2 * TEXT_PADDING.y) * scale;
  const longestLineWidth = convertWidth(paragraph.getLongestLine());
  // Skia omits the last letter from the width of a word that it broke, so measure it unbroken.
  paragraph.layout(paragraph.getMinIntrinsicWidth() + 2 * LAYOUT_FONT_SIZE);
  const longestWordWidth = convertWidth(paragraph.getMinIntrinsicWidth());
  paragraph.dispose();
  return { height, longestLineWidth, longestWordWidth };
}

/** Sets the height to that of the text wrapped at `frame.width`, keeping the center. */
export function fitTextHeight(frame: TextFrame, fonts: SceneFonts): TextFrame {
  return { ...frame, height: measureText(frame, fonts).height };
}

/** Returns how far swashes, the outline and the shadow can exceed the frame, in slide widths. */
export function getTextOverflow({ sizePt, outlineWidth }: TextFrame): number {
  'worklet';
  return (1.25 * sizePt + outlineWidth) / SLIDE_WIDTH_PT;
}
