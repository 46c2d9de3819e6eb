import { batch, type ObservablePrimitive, observablePrimitive, observe } from '@legendapp/state';
import isEqual from 'fast-deep-equal';
import { getSlideCenter } from '@/document/canvas';
import { findFrame } from '@/document/frameEdits';
import type { TextFrame } from '@/document/schema';
import {
  buildTextFrame,
  DEFAULT_TEXT_STYLE,
  getTextStyle,
  isBlankText,
  limitTextLength,
  normalizeText,
  putTextFrame,
  type TextStyle,
} from '@/document/textEdits';
import {
  chooseContrastingStyle,
  ensureLegibleStyle,
  getPlainColorAt,
} from '@/features/editor/panels/text/textContrast';
import { reflowText } from '@/rendering/text/reflowText';
import type { Systems } from '@/systems/createSystems';
import type { Editor } from '@/systems/editor';
import { sampleCenterColor } from '@/systems/sampleCenterColor';
import { createId } from '@/utils/createId';
import { runBestEffort } from '@/utils/runBestEffort';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

export const PLACEHOLDER_TEXT = 'Your text';

export interface TextSession {
  /** The frame being edited. While its text is blank it exists only here, not in the project. */
  frame$: ObservablePrimitive<TextFrame>;
  /** Consecutive previews become one undo entry at `editor.commitPreview`. */
  previewText(input: string): void;
  previewStyle(style: Partial<TextStyle>): void;
  /** Applies `style` as one undo entry, which includes the style previews before it. */
  commitStyle(style: Partial<TextStyle>): void;
  /** Follows the editor's selection, gestures and undo. Returns a function that stops it. */
  startSession(): () => void;
}

function getInitialFrame(editor: Editor, lastStyle: TextStyle | null): TextFrame {
  const project = editor.project$.peek();
  const selectedFrame = findFrame(project, editor.selectedFrameId$.peek());
  if (selectedFrame?.kind === 'text') {
    return selectedFrame;
  }
  const frontText = project.frames.filter((frame) => frame.kind === 'text').at(-1);
  const style = getTextStyle(lastStyle ?? frontText ?? DEFAULT_TEXT_STYLE);
  const center = getSlideCenter(project, editor.visibleSlideIndex$.peek());
  return buildTextFrame(createId(), ensureLegibleStyle(style, project, center), center);
}

/** Edits the selected text frame, or a new one, for as long as the Text panel is open. */
export function createTextSession(
  editor: Editor,
  { fonts, images }: Pick<Systems, 'fonts' | 'images'>
): TextSession {
  const frame$ = observablePrimitive(getInitialFrame(editor, fonts.lastTextStyle$.peek()));
  let zIndex = editor.project$.peek().frames.length;
  /** The frame before a drag of the size slider. Reflowing from it makes the drag reversible. */
  let resizeOrigin: TextFrame | null = null;
  let isTyping = false;
  let isColorAutomatic = isBlankText(frame$.peek().text);

  function editFrame(frame: TextFrame, changes: Partial<TextFrame>): TextFrame {
    const sceneFonts = fonts.sceneFonts$.peek();
    const edited = { ...frame, ...changes };
    return sceneFonts
      ? reflowText(frame, edited, { canvas: editor.project$.peek(), fonts: sceneFonts })
      : edited;
  }

  function previewChanges(origin: TextFrame, changes: Partial<TextFrame>): void {
    const frame = editFrame(origin, changes);
    batch(() => {
      frame$.set(frame);
      fonts.lastTextStyle$.set(getTextStyle(frame));
      editor.previewEdit((project) => putTextFrame(project, frame, zIndex));
      editor.selectFrame(isBlankText(frame.text) ? null : frame.id);
    });
    const measuredFonts = fonts.sceneFonts$.peek();
    void runBestEffort('measure text with its fallback fonts', async () => {
      await fonts.loadFonts([frame]);
      if (fonts.sceneFonts$.peek() !== measuredFonts && frame$.peek() === frame) {
        previewChanges(origin, changes);
      }
    });
  }

  async function adaptColorToImage(): Promise<void> {
    const { id, x } = frame$.peek();
    await yieldToEventLoop();
    const project = editor.project$.peek();
    const color = await sampleCenterColor({ fonts, images }, project, Math.floor(x));
    const frame = frame$.peek();
    const styleChanges = chooseContrastingStyle(frame, color);
    if (styleChanges && isColorAutomatic && frame.id === id) {
      previewChanges(frame, styleChanges);
    }
  }

  function previewStyle(style: Partial<TextStyle>): void {
    isColorAutomatic = false;
    if (isTyping) {
      editor.commitPreview();
      isTyping = false;
    }
    resizeOrigin = style.sizePt === undefined ? null : (resizeOrigin ?? frame$.peek());
    previewChanges(resizeOrigin ?? frame$.peek(), style);
  }

  function followSelection(): void {
    const project = editor.project$.get();
    const selectedFrame = findFrame(project, editor.selectedFrameId$.get());
    const frame = frame$.get();
    const isDraft = !selectedFrame && isBlankText(frame.text) && !findFrame(project, frame.id);
    editor.placeholderFrame$.set(isDraft ? editFrame(frame, { text: PLACEHOLDER_TEXT }) : null);
    if (selectedFrame?.kind === 'text') {
      zIndex = project.frames.indexOf(selectedFrame);
      // A gesture, an undo or another selection has replaced the frame.
      if (!isEqual(selectedFrame, frame)) {
        resizeOrigin = null;
        frame$.set(selectedFrame);
      }
    } else if (!isDraft) {
      editor.closePanel();
    }
  }

  return {
    frame$,
    previewText(input) {
      const frame = frame$.peek();
      isTyping = true;
      resizeOrigin = null;
      previewChanges(frame, { text: limitTextLength(normalizeText(input), frame.text) });
    },
    previewStyle,
    commitStyle(style) {
      previewStyle(style);
      editor.commitPreview();
      resizeOrigin = null;
    },
    startSession() {
      editor.selectFrame(findFrame(editor.project$.peek(), frame$.peek().id)?.id ?? null);
      const stopObserving = observe(followSelection);
      if (isColorAutomatic && !getPlainColorAt(editor.project$.peek(), frame$.peek())) {
        void runBestEffort('adapt the text color to the image', adaptColorToImage);
      }
      // The panel stays mounted while it closes, so the session ends before the unmount.
      const stopListening = editor.activePanel$.onChange(stopSession);
      function stopSession(): void {
        isColorAutomatic = false;
        stopObserving();
        stopListening();
        editor.placeholderFrame$.set(null);
      }
      return stopSession;
    },
  };
}
