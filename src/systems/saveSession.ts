import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import type { Systems } from '@/systems/createSystems';
import type { Editor } from '@/systems/editor';
import { exportSlides } from '@/systems/exportSlides';
import { createRange } from '@/utils/createRange';

/** EXIF times have whole seconds. */
const CAPTURE_TIME_STEP_MS = 1000;

export interface SaveState {
  status: 'idle' | 'saving' | 'saved' | 'cancelled' | 'failed';
  /** The slides of the latest attempt, ascending. */
  attemptedIndexes: number[];
  /** The slides that any attempt of this session has written, ascending. */
  savedIndexes: number[];
  error: unknown;
}

export interface SaveSession {
  state$: ObservablePrimitive<SaveState>;
  /** Skips slides that are locked or already saved, and does nothing while a save is running. */
  saveSlides(slideIndexes: number[]): Promise<void>;
  /** Stops after the slide that is being written. */
  cancelSave(): void;
}

export function isSlideLocked(slideIndex: number, isPro: boolean): boolean {
  return slideIndex > 0 && !isPro;
}

/** Creates the state of the Save sheet, from opening to closing. */
export function createSaveSession(
  systems: Pick<Systems, 'entitlement' | 'fonts' | 'services'>,
  editor: Pick<Editor, 'project$' | 'flushAutosave'>
): SaveSession {
  const state$ = observablePrimitive<SaveState>({
    status: 'idle',
    attemptedIndexes: [],
    savedIndexes: [],
    error: null,
  });
  let controller = new AbortController();
  let captureTimeMs = 0;

  function updateState(changes: Partial<SaveState>): void {
    state$.set({ ...state$.peek(), ...changes });
  }

  function isSlideSaved(slideIndex: number): boolean {
    return state$.peek().savedIndexes.includes(slideIndex);
  }

  function getNextCaptureTime(): Date {
    captureTimeMs = Math.max(Date.now(), captureTimeMs + CAPTURE_TIME_STEP_MS);
    return new Date(captureTimeMs);
  }

  function markSlideSaved(slideIndex: number): void {
    const savedIndexes = [...state$.peek().savedIndexes, slideIndex];
    updateState({ savedIndexes: savedIndexes.sort((first, second) => first - second) });
  }

  async function saveSlides(requestedIndexes: number[]): Promise<void> {
    const document = editor.project$.peek();
    // Read once: a running save finishes even if the subscription lapses.
    const { isPro } = systems.entitlement.entitlement$.peek();
    const slideIndexes = createRange(document.slideCount).filter(
      (index) =>
        requestedIndexes.includes(index) && !isSlideLocked(index, isPro) && !isSlideSaved(index)
    );
    if (state$.peek().status === 'saving' || slideIndexes.length === 0) {
      return;
    }
    controller = new AbortController();
    updateState({ status: 'saving', attemptedIndexes: slideIndexes, error: null });
    try {
      await editor.flushAutosave();
      await exportSlides(systems, {
        document,
        slideIndexes,
        signal: controller.signal,
        getNextCaptureTime,
        onSlideSaved: markSlideSaved,
      });
      updateState({ status: slideIndexes.every(isSlideSaved) ? 'saved' : 'cancelled' });
    } catch (error) {
      updateState({ status: controller.signal.aborted ? 'cancelled' : 'failed', error });
    }
  }

  return { state$, saveSlides, cancelSave: () => controller.abort() };
}
