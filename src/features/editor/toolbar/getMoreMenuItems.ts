import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BringToFront from 'lucide-react-native/icons/bring-to-front';
import Maximize from 'lucide-react-native/icons/maximize';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import TrianglesCenterlineDashedVertical from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import { getSlideIndexAt, getSlideRect } from '@/document/canvas';
import { mirrorFrame, restackFrame } from '@/document/frameEdits';
import { getFrameBounds, intersectRects } from '@/document/geometry';
import { fillSlide, spanAllSlides } from '@/document/photoEdits';
import { getPhotoFrames } from '@/document/photoFrame';
import type { Frame, Project } from '@/document/schema';
import type { Editor } from '@/systems/editor';
import type { MenuItem } from '@/systems/feedback';

/** A frame wider than a slide fills the slide in view; any other, the slide of its center. */
function getSlideIndexToFill(project: Project, frame: Frame, visibleSlideIndex: number): number {
  const bounds = getFrameBounds(frame);
  const isInView = intersectRects(bounds, getSlideRect(project, visibleSlideIndex)) !== null;
  return isInView && bounds.width > 1 ? visibleSlideIndex : getSlideIndexAt(project, frame.x);
}

export function getMoreMenuItems(editor: Editor, frame: Frame): MenuItem[] {
  const { applyEdit } = editor;
  const { frames } = editor.project$.peek();
  const mirrorItem: MenuItem = {
    label: 'Mirror',
    icon: TrianglesCenterlineDashedVertical,
    onPress: () => applyEdit((project) => mirrorFrame(project, frame)),
  };
  const stackItems: MenuItem[] = [
    {
      label: 'Bring forward',
      icon: BringToFront,
      isDisabled: frames.at(-1)?.id === frame.id,
      onPress: () => applyEdit((project) => restackFrame(project, frame, 'forward')),
    },
    {
      label: 'Send backward',
      icon: SendToBack,
      isDisabled: frames.at(0)?.id === frame.id,
      onPress: () => applyEdit((project) => restackFrame(project, frame, 'backward')),
    },
  ];
  if (frame.kind !== 'photo') {
    return [mirrorItem, ...stackItems];
  }
  const visibleSlideIndex = editor.visibleSlideIndex$.peek();
  return [
    mirrorItem,
    {
      label: 'Swap with another photo',
      icon: ArrowLeftRight,
      isDisabled: getPhotoFrames({ frames }).length < 2,
      onPress: () => editor.mode$.set('swap'),
    },
    ...stackItems,
    {
      label: 'Fill slide',
      icon: Maximize,
      onPress: () =>
        applyEdit((project) =>
          fillSlide(project, frame, getSlideIndexToFill(project, frame, visibleSlideIndex))
        ),
    },
    {
      label: 'Span all slides',
      icon: UnfoldHorizontal,
      onPress: () => applyEdit((project) => spanAllSlides(project, frame)),
    },
  ];
}
