import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { describeSavedSlides } from '@/features/editor/panels/save/saveMessages';
import { useEditor } from '@/features/editor/useEditor';
import { useSystems } from '@/hooks/useSystems';
import { createSaveSession, type SaveSession, type SaveState } from '@/systems/saveSession';
import { SETTLE_DURATION_MS } from '@/theme/motion';
import { formatCount } from '@/utils/formatCount';
import { playSuccessHaptic } from '@/utils/haptics';

/** Saves slides and announces the result. Closing the sheet cancels a running save. */
export function useSaveSession(): [SaveState, SaveSession['saveSlides']] {
  const systems = useSystems();
  const { photoLibrary } = systems.services;
  const editor = useEditor();
  const [session] = useState(() => createSaveSession(systems, editor));

  useEffect(() => editor.activePanel$.onChange(session.cancelSave), [editor, session]);

  // Encoding blocks JavaScript, so the sheet's animation and first thumbnails come before it.
  useEffect(() => {
    const timer = setTimeout(session.prepareSlides, SETTLE_DURATION_MS);
    // The user can edit or delete a photo in another app meanwhile.
    const removeListener = photoLibrary.addChangeListener(session.discardPreparedSlides);
    return () => {
      clearTimeout(timer);
      removeListener();
      session.discardPreparedSlides();
    };
  }, [photoLibrary, session]);

  async function saveSlides(slideIndexes: number[]): Promise<void> {
    await session.saveSlides(slideIndexes);
    const { status, savedIndexes } = session.state$.peek();
    if (status === 'saved') {
      playSuccessHaptic();
      const message = `${formatCount(savedIndexes.length, 'slide')} saved to your library`;
      systems.feedback.showToast({ message, tone: 'success' });
    } else if (status === 'cancelled') {
      systems.feedback.showToast({ message: `Stopped. ${describeSavedSlides(savedIndexes)}` });
    }
  }

  return [useValue(session.state$), saveSlides];
}
