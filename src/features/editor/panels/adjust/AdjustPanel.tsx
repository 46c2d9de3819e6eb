import type { ReactNode } from 'react';
import { Panel } from '@/features/editor/panels/Panel';

export function AdjustPanel(): ReactNode {
  return <Panel title="Adjust">{null}</Panel>;
}
