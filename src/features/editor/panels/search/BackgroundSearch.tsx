import type { ReactNode } from 'react';
import { setSearchBackground } from '@/document/searchEdits';
import { ImageSearch } from '@/features/editor/panels/search/ImageSearch';
import { useEditor } from '@/features/editor/useEditor';

/** The Background panel's Search tab. */
export function BackgroundSearch(): ReactNode {
  const { applyEdit } = useEditor();
  return (
    <ImageSearch
      kind="background"
      onDownloaded={(image) => applyEdit((project) => setSearchBackground(project, image))}
    />
  );
}
