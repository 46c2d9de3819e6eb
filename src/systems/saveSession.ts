import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import type { Systems } from '@/systems/createSystems';
import type { Editor } from '@/systems/editor';
import { type SlideEncoding, startSlideEncoding } from '@/systems/slideEncoding';
import { writeSlides } from '@/systems/writeSlides';
import { createRange } from '@/utils/createRange';
import { hasSameItems } from '@/utils/hasSameItems';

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
  /** Starts encoding the unlocked slides, so that saving them only has to write the files. */
  prepareSlides(): void;
  /** Does nothing once a save has started. */
  discardPreparedSlides(): void;
  /** Skips slides that are locked or already saved, and does nothing while a save is running. */
  saveSlides(slideIndexes: number[]): Promise<void>;
  /** Stops after the slide that is being written, and discards prepared slides. */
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
  /** The latest encoding. The next one starts after it has released its bitmaps. */
  let encoding: SlideEncoding | null = null;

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

  function getUnlockedIndexes(): number[] {
    const { isPro } = systems.entitlement.entitlement$.peek();
    const { slideCount } = editor.project$.peek();
    return createRange(slideCount).filter((index) => !isSlideLocked(index, isPro));
  }

  function prepareSlides(): void {
    if (state$.peek().status === 'idle' && !controller.signal.aborted) {
      encoding ??= startSlideEncoding(systems, editor.project$.peek(), getUnlockedIndexes());
    }
  }

  async function reuseOrStartEncoding(slideIndexes: number[]): Promise<SlideEncoding> {
    const document = editor.project$.peek();
    if (
      encoding?.document === document &&
      hasSameItems(encoding.slideIndexes, slideIndexes) &&
      encoding.isUsable()
    ) {
      return encoding;
    }
    await encoding?.stopEncoding();
    encoding = startSlideEncoding(systems, document, slideIndexes);
    return encoding;
  }

  async function saveSlides(requestedIndexes: number[]): Promise<void> {
    // Read once: a running save finishes even if the subscription lapses.
    const slideIndexes = getUnlockedIndexes().filter(
      (index) => requestedIndexes.includes(index) && !isSlideSaved(index)
    );
    if (state$.peek().status === 'saving' || slideIndexes.length === 0) {
      return;
    }
    controller = new AbortController();
    updateState({ status: 'saving', attemptedIndexes: slideIndexes, error: null });
    try {
      await editor.flushAutosave();
      await writeSlides(systems.services, await reuseOrStartEncoding(slideIndexes), {
        signal: controller.signal,
        getNextCaptureTime,
        onSlideSaved: markSlideSaved,
      });
      updateState({ status: slideIndexes.every(isSlideSaved) ? 'saved' : 'cancelled' });
    } catch (error) {
      updateState({ status: controller.signal.aborted ? 'cancelled' : 'failed', error });
    }
  }

  function discardPreparedSlides(): void {
    if (state$.peek().status === 'idle') {
      void encoding?.stopEncoding();
    }
  }

  function cancelSave(): void {
    controller.abort();
    void encoding?.stopEncoding();
  }

  return { state$, prepareSlides, discardPreparedSlides, saveSlides, cancelSave };
}
