import { getSlideIndexAt } from '@/document/canvas';
import { findFrame } from '@/document/frameEdits';
import type { Point } from '@/document/geometry';
import { findFramesAt } from '@/document/hitTest';
import { swapPhotos } from '@/document/photoEdits';
import type { Frame } from '@/document/schema';
import { getDistance } from '@/document/vectors';
import { TOUCH_TARGET_SIZE } from '@/features/editor/canvas/gestures/handles';
import type { Editor, PanelId } from '@/systems/editor';
import { playSelectionHaptic } from '@/utils/haptics';

/** From the first release to the second. */
const DOUBLE_TAP_TIMEOUT_MS = 350;
/** Taps this close together, in points, are on the same spot. */
const REPEAT_DISTANCE = 28;
/** Limits a thin frame's touch target when the view is zoomed far out, in slide widths. */
const MAX_TOUCH_TARGET_SIZE = 0.14;
const SELECTION_PANEL_IDS: (PanelId | null)[] = ['text', 'style', 'replacePhoto'];

export interface Tap {
  /** In canvas units. */
  point: Point;
  /** The view's points for each slide width. */
  scale: number;
}

interface DoubleTapActions {
  editFrame(frame: Frame): void;
  toggleOverview(slideIndex: number): void;
}

interface TapHandler {
  handleTap(tap: Tap, actions: DoubleTapActions): void;
  cancelPendingTap(): void;
}

/** Selects `frame`, or in swap mode exchanges it with the selected photo. */
export function chooseFrame(editor: Editor, frame: Frame | undefined): void {
  const selectedFrame = findFrame(editor.project$.peek(), editor.selectedFrameId$.peek());
  if (frame && frame.id !== selectedFrame?.id) {
    playSelectionHaptic();
    if (
      editor.mode$.peek() === 'swap' &&
      selectedFrame?.kind === 'photo' &&
      frame.kind === 'photo'
    ) {
      editor.applyEdit((project) => swapPhotos(project, selectedFrame, frame));
    }
  }
  editor.selectFrame(frame?.id ?? null);
}

/** A tap acts at once. Only a tap that selects a covered frame waits for a possible second tap. */
export function createTapHandler(editor: Editor): TapHandler {
  let previousPoint: Point | null = null;
  let doubleTapTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelPendingTap(): void {
    clearTimeout(doubleTapTimer);
    doubleTapTimer = undefined;
  }

  function awaitSecondTap(onTimeout?: () => void): void {
    doubleTapTimer = setTimeout(() => {
      doubleTapTimer = undefined;
      onTimeout?.();
    }, DOUBLE_TAP_TIMEOUT_MS);
  }

  function selectCoveredFrame(frames: Frame[], selectedIndex: number): void {
    const isIdle = editor.mode$.peek() === 'arrange' && editor.activePanel$.peek() === null;
    const selectedFrame = findFrame(editor.project$.peek(), editor.selectedFrameId$.peek());
    if (isIdle && selectedFrame === frames[selectedIndex]) {
      chooseFrame(editor, frames[(selectedIndex + 1) % frames.length]);
    }
  }

  function handleTap({ point, scale }: Tap, actions: DoubleTapActions): void {
    const project = editor.project$.peek();
    const minSize = Math.min(TOUCH_TARGET_SIZE / scale, MAX_TOUCH_TARGET_SIZE);
    const frames = findFramesAt(project, point, minSize);
    const selectedIndex = frames.findIndex(({ id }) => id === editor.selectedFrameId$.peek());
    const isRepeat = previousPoint && getDistance(previousPoint, point) * scale <= REPEAT_DISTANCE;
    const isDoubleTap = isRepeat && doubleTapTimer !== undefined;
    previousPoint = point;
    cancelPendingTap();

    if (editor.mode$.peek() === 'swap') {
      const photo = frames.find((frame) => frame.kind === 'photo');
      chooseFrame(editor, photo ?? findFrame(project, editor.selectedFrameId$.peek()));
    } else if (SELECTION_PANEL_IDS.includes(editor.activePanel$.peek())) {
      if (selectedIndex < 0) {
        editor.closePanel();
      }
    } else if (isDoubleTap && frames.length === 0) {
      actions.toggleOverview(getSlideIndexAt(project, point.x));
    } else if (isDoubleTap && selectedIndex >= 0) {
      actions.editFrame(frames[selectedIndex]);
    } else if (selectedIndex === 0 || (selectedIndex > 0 && isRepeat)) {
      awaitSecondTap(() => selectCoveredFrame(frames, selectedIndex));
    } else {
      chooseFrame(editor, frames[0]);
      awaitSecondTap();
    }
  }

  return { handleTap, cancelPendingTap };
}
