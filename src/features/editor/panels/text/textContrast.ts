import { colorKit } from 'reanimated-color-picker';
import { getPlainColor } from '@/document/background';
import type { Point } from '@/document/geometry';
import { containsPoint } from '@/document/hitTest';
import { INKS } from '@/document/inks';
import { getPhotoFrames } from '@/document/photoFrame';
import type { Project } from '@/document/schema';
import type { TextStyle } from '@/document/textEdits';

/** Below this contrast ratio, two colors are hard to tell apart even in large text. */
const MIN_CONTRAST_RATIO = 2;
/** A shadow does not help dark text. */
const MIN_DARK_TEXT_CONTRAST_RATIO = 4.5;

function hasOwnContrast(style: TextStyle): boolean {
  return style.outlineWidth > 0 || style.backingColor !== null;
}

/** Returns `color` if it is distinguishable from `adjacentColor`, or else an ink that is. */
export function ensureContrast(color: string, adjacentColor: string): string {
  if (colorKit.contrastRatio(color, adjacentColor) >= MIN_CONTRAST_RATIO) {
    return color;
  }
  return colorKit.isDark(adjacentColor) ? INKS.white.color : INKS.espresso.color;
}

/** Returns null on a photo or a background image. */
export function getPlainColorAt(project: Project, point: Point): string | null {
  const isOnPhoto = getPhotoFrames(project).some((photo) => containsPoint(photo, point, 0));
  return isOnPhoto ? null : getPlainColor(project.background);
}

/** Recolors `style` if new text at `center` would be invisible on a plain background. */
export function ensureLegibleStyle(style: TextStyle, project: Project, center: Point): TextStyle {
  const backgroundColor = getPlainColorAt(project, center);
  if (hasOwnContrast(style) || !backgroundColor) {
    return style;
  }
  const color = ensureContrast(style.color, backgroundColor);
  return color === style.color ? style : { ...style, color, hasShadow: false };
}

/** Switches between white and dark text when `style` is hard to read on a photo or texture. */
export function chooseContrastingStyle(
  style: TextStyle,
  meanColor: string
): Partial<TextStyle> | null {
  const contrastRatio = colorKit.contrastRatio(style.color, meanColor);
  if (hasOwnContrast(style)) {
    return null;
  }
  if (style.color === INKS.white.color && contrastRatio < MIN_CONTRAST_RATIO) {
    return { color: INKS.espresso.color, hasShadow: false };
  }
  if (style.color === INKS.espresso.color && contrastRatio < MIN_DARK_TEXT_CONTRAST_RATIO) {
    return { color: INKS.white.color, hasShadow: true };
  }
  return null;
}
