import type { ReactNode } from 'react';
import { Panel } from '@/features/editor/panels/Panel';

export function AddPhotoPanel(): ReactNode {
  return <Panel title="Add photo">{null}</Panel>;
}
