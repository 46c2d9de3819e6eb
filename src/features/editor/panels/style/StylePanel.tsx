import type { ReactNode } from 'react';
import { Panel } from '@/features/editor/panels/Panel';

export function StylePanel(): ReactNode {
  return <Panel title="Style">{null}</Panel>;
}
