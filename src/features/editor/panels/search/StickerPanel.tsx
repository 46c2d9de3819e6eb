import type { ReactNode } from 'react';
import { Panel } from '@/features/editor/panels/Panel';

export function StickerPanel(): ReactNode {
  return <Panel title="Sticker">{null}</Panel>;
}
