import { Picture, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { createContext, type ReactNode, useContext } from 'react';
import { recordPicture } from '@/rendering/drawing';

/**
 * A picture keeps the pixels of its bitmaps alive. An offscreen render collects its pictures here
 * to dispose them at once. On screen they are garbage collected, because a queued redraw can
 * still replay them.
 */
export const PictureCollectorContext = createContext<Set<SkPicture> | null>(null);

/** Records `drawContent` on every render; a redraw then replays it as one command. */
export function StaticPicture({ drawContent }: { drawContent(canvas: SkCanvas): void }): ReactNode {
  const picture = recordPicture(drawContent);
  useContext(PictureCollectorContext)?.add(picture);
  return <Picture picture={picture} />;
}
