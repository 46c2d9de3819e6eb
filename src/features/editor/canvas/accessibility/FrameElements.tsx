import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { getSlideIndexAt } from '@/document/canvas';
import type { Size } from '@/document/geometry';
import { getPhotoFrames } from '@/document/photoFrame';
import type { Frame, Project } from '@/document/schema';
import { FrameElement } from '@/features/editor/canvas/accessibility/FrameElement';
import type { Viewport } from '@/features/editor/canvas/viewport/coordinates';
import { useEditor, useSelectedFrame } from '@/features/editor/useEditor';

interface FrameElementsProps {
  viewport: Viewport;
  freeSize: Size;
}

function getFrameName(project: Project, frame: Frame): string {
  if (frame.kind === 'photo') {
    return `Photo ${getPhotoFrames(project).indexOf(frame) + 1}`;
  }
  return frame.kind === 'text' ? `Text ${frame.text}` : 'Sticker';
}

export function FrameElements(props: FrameElementsProps): ReactNode {
  const { project$, mode$ } = useEditor();
  const project = useValue(project$);
  const selectedFrame = useSelectedFrame();
  const frames = useValue(mode$) === 'crop' && selectedFrame ? [selectedFrame] : project.frames;
  return frames.map((frame) => (
    <FrameElement
      key={frame.id}
      frame={frame}
      label={`${getFrameName(project, frame)}, slide ${getSlideIndexAt(project, frame.x) + 1}`}
      {...props}
    />
  ));
}
