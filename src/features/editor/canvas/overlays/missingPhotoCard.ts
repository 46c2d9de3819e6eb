import {
  clampValue,
  convertToGeometry,
  getFrameBounds,
  type Rect,
  type Size,
} from '@/document/geometry';
import { containsPoint } from '@/document/hitTest';
import type { Frame } from '@/document/schema';
import { getRotateHandlePoint } from '@/features/editor/canvas/gestures/handles';

// Every length here is in board points.

export const CARD_SIZE = { width: 148, height: 112 };

/** In a frame wider than the view, the card stays in the middle of the view. */
export function getCardRect(boardFrame: Frame, freeSize: Size): Rect {
  'worklet';
  const maxShift = Math.max(getFrameBounds(boardFrame).width - freeSize.width, 0) / 2;
  const x = clampValue(freeSize.width / 2, boardFrame.x - maxShift, boardFrame.x + maxShift);
  return { ...CARD_SIZE, x: x - CARD_SIZE.width / 2, y: boardFrame.y - CARD_SIZE.height / 2 };
}

/** False when the card would exceed its frame or cover the selection's rotate handle. */
export function canShowCard(
  boardFrame: Frame,
  selectedFrame: Frame | null,
  freeSize: Size
): boolean {
  const card = convertToGeometry(getCardRect(boardFrame, freeSize));
  const coversHandle =
    selectedFrame !== null && containsPoint(card, getRotateHandlePoint(selectedFrame, freeSize), 0);
  return !coversHandle && boardFrame.width >= card.width && boardFrame.height >= card.height;
}
