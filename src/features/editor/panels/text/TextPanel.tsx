import type { ReactNode } from 'react';
import { Panel } from '@/features/editor/panels/Panel';

export function TextPanel(): ReactNode {
  return <Panel title="Text">{null}</Panel>;
}
