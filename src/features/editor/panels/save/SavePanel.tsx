import type { ReactNode } from 'react';
import { Panel } from '@/features/editor/panels/Panel';

export function SavePanel(): ReactNode {
  return <Panel title="Save slides">{null}</Panel>;
}
