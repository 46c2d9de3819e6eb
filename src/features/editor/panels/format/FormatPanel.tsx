import type { ReactNode } from 'react';
import { Panel } from '@/features/editor/panels/Panel';

export function FormatPanel(): ReactNode {
  return <Panel title="Format">{null}</Panel>;
}
