import type { ReactNode } from 'react';
import { Panel } from '@/features/editor/panels/Panel';

export function BackgroundPanel(): ReactNode {
  return <Panel title="Background">{null}</Panel>;
}
