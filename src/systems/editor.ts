import { batch, type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { findFrame } from '@/document/frameEdits';
import type { Project, TextFrame } from '@/document/schema';
import type { LiveAdjustment } from '@/rendering/sceneTypes';
import { type Autosave, startAutosave } from '@/systems/autosave';
import { createEditorDocument, type EditorDocument } from '@/systems/editorDocument';

export type PanelId =
  | 'layout'
  | 'addPhoto'
  | 'replacePhoto'
  | 'text'
  | 'sticker'
  | 'background'
  | 'adjust'
  | 'format'
  | 'slides'
  | 'style'
  | 'save';

/** `crop` and `swap` apply to the selected photo. */
export type EditorMode = 'arrange' | 'crop' | 'swap';

export interface Editor extends EditorDocument, Autosave {
  selectedFrameId$: ObservablePrimitive<string | null>;
  activePanel$: ObservablePrimitive<PanelId | null>;
  mode$: ObservablePrimitive<EditorMode>;
  /** The slide that new items land on. The canvas sets it when the view comes to rest. */
  visibleSlideIndex$: ObservablePrimitive<number>;
  /** Incremented by `showSlide`; the canvas then scrolls to `visibleSlideIndex$`. */
  scrollRequestCount$: ObservablePrimitive<number>;
  /** Incremented by `showAllSlides`; the canvas then zooms out. */
  overviewRequestCount$: ObservablePrimitive<number>;
  /** Drawn over the project but never stored: the prompt for text that is still empty. */
  placeholderFrame$: ObservablePrimitive<TextFrame | null>;
  /** Overrides intensity or warmth during a slider drag, with no React render of the scene. */
  liveAdjustment: SharedValue<LiveAdjustment | null>;
  selectFrame(frameId: string | null): void;
  openPanel(panelId: PanelId): void;
  closePanel(): void;
  showSlide(slideIndex: number): void;
  showAllSlides(): void;
}

/** Creates the state of one editing session. */
export function createEditor(
  project: Project,
  saveProject: (project: Project) => Promise<void>
): Editor {
  const editorDocument = createEditorDocument(project);
  const autosave = startAutosave(editorDocument.project$, saveProject);
  const selectedFrameId$ = observablePrimitive<string | null>(null);
  const activePanel$ = observablePrimitive<PanelId | null>(null);
  const mode$ = observablePrimitive<EditorMode>('arrange');
  const visibleSlideIndex$ = observablePrimitive(0);
  const scrollRequestCount$ = observablePrimitive(0);
  const overviewRequestCount$ = observablePrimitive(0);

  function selectFrame(frameId: string | null): void {
    batch(() => {
      selectedFrameId$.set(frameId);
      mode$.set('arrange');
    });
  }

  function setActivePanel(panelId: PanelId | null): void {
    batch(() => {
      activePanel$.set(panelId);
      mode$.set('arrange');
    });
    // Listeners of `activePanel$` have made their last preview by now.
    editorDocument.commitPreview();
    void autosave.flushAutosave();
  }

  editorDocument.project$.onChange(({ value: nextProject }) => {
    visibleSlideIndex$.set(Math.min(visibleSlideIndex$.peek(), nextProject.slideCount - 1));
    if (!findFrame(nextProject, selectedFrameId$.peek())) {
      selectFrame(null);
    }
  });

  return {
    ...editorDocument,
    ...autosave,
    selectedFrameId$,
    activePanel$,
    mode$,
    visibleSlideIndex$,
    scrollRequestCount$,
    overviewRequestCount$,
    placeholderFrame$: observablePrimitive<TextFrame | null>(null),
    liveAdjustment: makeMutable<LiveAdjustment | null>(null),
    selectFrame,
    openPanel: setActivePanel,
    closePanel: () => setActivePanel(null),
    showSlide(slideIndex) {
      visibleSlideIndex$.set(slideIndex);
      scrollRequestCount$.set((count) => count + 1);
    },
    showAllSlides: () => overviewRequestCount$.set((count) => count + 1),
  };
}
