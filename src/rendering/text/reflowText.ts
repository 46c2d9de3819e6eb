import {
  type CanvasSettings,
  clampFrameToCanvas,
  getSlideCenter,
  getSlideIndexAt,
} from '@/document/canvas';
import { getSlideHeight } from '@/document/formats';
import { getFrameBounds, rotateVector } from '@/document/geometry';
import { MIN_TEXT_SIZE_PT } from '@/document/limits';
import type { TextFrame } from '@/document/schema';
import { DEFAULT_TEXT_STYLE, isBlankText } from '@/document/textEdits';
import type { SceneFonts } from '@/rendering/text/SceneFonts';
import { fitTextHeight, measureText } from '@/rendering/text/textLayout';

/** Text wraps at this width until the user sets one. Both are in slide widths. */
const AUTO_WRAP_WIDTH = 0.92;
const TOLERANCE = 0.002;
const SHRINK_FACTOR = 0.94;

/** The fraction of a width change by which the center moves, so that the aligned edge stays. */
const CENTER_SHIFTS = { left: 0.5, center: 0, right: -0.5 };

interface ReflowContext {
  canvas: CanvasSettings;
  fonts: SceneFonts;
}

function isNear(first: number, second: number): boolean {
  return Math.abs(first - second) < TOLERANCE;
}

/** Widens `width` to the longest word. Only a word wider than the canvas is broken. */
function getWrapWidth(frame: TextFrame, width: number, { canvas, fonts }: ReflowContext): number {
  const { longestWordWidth } = measureText({ ...frame, width }, fonts);
  return longestWordWidth > canvas.slideCount ? width : Math.max(width, longestWordWidth);
}

function getAutoWidth(frame: TextFrame, context: ReflowContext): number {
  const width = getWrapWidth(frame, AUTO_WRAP_WIDTH, context);
  return measureText({ ...frame, width }, context.fonts).longestLineWidth;
}

/** Larger text was sized on purpose and may cross dividers, so only its height is limited. */
function exceedsSlide({ sizePt, width, height }: TextFrame, canvas: CanvasSettings): boolean {
  return (
    height > getSlideHeight(canvas.format) || (width > 1 && sizePt <= DEFAULT_TEXT_STYLE.sizePt)
  );
}

function resizeTextFrame(
  previous: TextFrame,
  edited: TextFrame,
  context: ReflowContext
): TextFrame {
  const { canvas, fonts } = context;
  const hasAutoWidth =
    isBlankText(previous.text) || isNear(previous.width, getAutoWidth(previous, context));

  function fitAtSize(sizePt: number): TextFrame {
    const frame = { ...edited, sizePt };
    const maxWidth = Math.max(previous.width, canvas.slideCount);
    const scaledWidth = Math.min((previous.width * sizePt) / previous.sizePt, maxWidth);
    const width = hasAutoWidth
      ? getAutoWidth(frame, context)
      : getWrapWidth(frame, scaledWidth, context);
    return fitTextHeight({ ...frame, width }, fonts);
  }

  const canShrink = edited.text !== previous.text && !exceedsSlide(previous, canvas);
  let frame = fitAtSize(edited.sizePt);
  while (canShrink && frame.sizePt > MIN_TEXT_SIZE_PT && exceedsSlide(frame, canvas)) {
    frame = fitAtSize(Math.max(Math.floor(frame.sizePt * SHRINK_FACTOR), MIN_TEXT_SIZE_PT));
  }
  return frame;
}

/** Text centered on its slide stays centered. Other text keeps its top and its aligned edge. */
function anchorFrame(previous: TextFrame, frame: TextFrame, canvas: CanvasSettings): TextFrame {
  const slideCenter = getSlideCenter(canvas, getSlideIndexAt(canvas, previous.x));
  const shiftX = isNear(previous.x, slideCenter.x) ? 0 : CENTER_SHIFTS[frame.align];
  const shiftY = isNear(previous.y, slideCenter.y) ? 0 : 0.5;
  const offset = rotateVector(
    {
      x: (frame.width - previous.width) * (frame.mirrored ? -shiftX : shiftX),
      y: (frame.height - previous.height) * shiftY,
    },
    frame.rotation
  );
  return { ...frame, x: previous.x + offset.x, y: previous.y + offset.y };
}

/** Keeps `frame` on the slide, or else the canvas, that contained `previous`. */
function containFrame(previous: TextFrame, frame: TextFrame, canvas: CanvasSettings): TextFrame {
  const slideIndex = getSlideIndexAt(canvas, previous.x);
  const clampToCanvas = (target: TextFrame): TextFrame => clampFrameToCanvas(target, canvas);
  const clampToSlide = (target: TextFrame): TextFrame => {
    const slide = { format: canvas.format, slideCount: 1 };
    const clamped = clampFrameToCanvas({ ...target, x: target.x - slideIndex }, slide);
    return { ...clamped, x: clamped.x + slideIndex };
  };
  const isUnmoved = ({ x, y }: TextFrame): boolean =>
    isNear(x, previous.x) && isNear(y, previous.y);

  if (getFrameBounds(frame).width <= 1 && isUnmoved(clampToSlide(previous))) {
    return clampToSlide(frame);
  }
  return isUnmoved(clampToCanvas(previous)) ? clampToCanvas(frame) : frame;
}

/** Fits the frame to its content after the text, face or size of `previous` was edited. */
export function reflowText(
  previous: TextFrame,
  edited: TextFrame,
  context: ReflowContext
): TextFrame {
  const { text, face, sizePt } = edited;
  if (text === previous.text && face === previous.face && sizePt === previous.sizePt) {
    return edited;
  }
  const resized = resizeTextFrame(previous, edited, context);
  return containFrame(previous, anchorFrame(previous, resized, context.canvas), context.canvas);
}
