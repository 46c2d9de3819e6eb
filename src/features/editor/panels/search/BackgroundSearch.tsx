import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { isBackgroundCovered } from '@/document/background';
import { type DownloadedImage, setSearchBackground } from '@/document/searchEdits';
import { ImageSearch } from '@/features/editor/panels/search/ImageSearch';
import { useEditor } from '@/features/editor/useEditor';
import { useSystems } from '@/hooks/useSystems';

/** The Background panel's Search tab. */
export function BackgroundSearch(): ReactNode {
  const editor = useEditor();
  const { feedback } = useSystems();

  function applyBackground(image: DownloadedImage): void {
    Keyboard.dismiss();
    editor.applyEdit((project) => setSearchBackground(project, image));
    if (isBackgroundCovered(editor.project$.peek())) {
      feedback.showToast({
        message: 'Your photos cover most of the background.',
        action: { label: 'Change layout', onPress: () => editor.openPanel('layout') },
      });
    }
  }

  return <ImageSearch kind="background" onDownloaded={applyBackground} />;
}
