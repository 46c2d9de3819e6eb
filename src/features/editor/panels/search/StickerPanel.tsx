import type { ReactNode } from 'react';
import { addSticker, type DownloadedImage } from '@/document/searchEdits';
import { Panel } from '@/features/editor/panels/Panel';
import { ImageSearch } from '@/features/editor/panels/search/ImageSearch';
import { useEditor } from '@/features/editor/useEditor';
import { createId } from '@/utils/createId';

export function StickerPanel(): ReactNode {
  const editor = useEditor();

  function insertSticker(image: DownloadedImage): void {
    const frameId = createId();
    const slideIndex = editor.visibleSlideIndex$.peek();
    editor.applyEdit((project) => addSticker(project, frameId, image, slideIndex));
    editor.selectFrame(frameId);
    editor.closePanel();
  }

  return (
    <Panel title="Sticker" variant="list">
      <ImageSearch kind="sticker" onDownloaded={insertSticker} />
    </Panel>
  );
}
