import type { ReactNode } from 'react';
import { Panel } from '@/features/editor/panels/Panel';

export function SlidesPanel(): ReactNode {
  return <Panel title="Slides">{null}</Panel>;
}
