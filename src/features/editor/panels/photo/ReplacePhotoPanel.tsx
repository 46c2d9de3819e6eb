import type { ReactNode } from 'react';
import { Panel } from '@/features/editor/panels/Panel';

export function ReplacePhotoPanel(): ReactNode {
  return <Panel title="Replace photo">{null}</Panel>;
}
