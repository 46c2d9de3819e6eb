import type { SceneDocument } from '@/rendering/sceneTypes';
import type { SceneFonts } from '@/rendering/text/SceneFonts';
import type { FontStore } from '@/systems/fonts';

/** Resolves with null, without waiting for the fonts, when `document` has no text. */
export async function loadDocumentFonts(
  fonts: FontStore,
  document: SceneDocument
): Promise<SceneFonts | null> {
  const { frames } = document;
  return frames.some((frame) => frame.kind === 'text') ? fonts.loadFonts(frames) : null;
}
