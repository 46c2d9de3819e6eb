import type { ReactNode } from 'react';
import { Panel } from '@/features/editor/panels/Panel';

export function LayoutPanel(): ReactNode {
  return <Panel title="Layout">{null}</Panel>;
}
