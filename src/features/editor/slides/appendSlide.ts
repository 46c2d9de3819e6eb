import { addSlide } from '@/document/slideEdits';
import type { Editor } from '@/systems/editor';

/** Adds an empty slide at the end and scrolls to it. */
export function appendSlide(editor: Editor): void {
  editor.selectFrame(null);
  editor.applyEdit(addSlide);
  editor.showSlide(editor.project$.peek().slideCount - 1);
}
