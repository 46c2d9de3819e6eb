import { useValue } from '@legendapp/state/react';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import type { NoticeProps } from '@/components/Notice';
import type { Project } from '@/document/schema';
import { useEditor } from '@/features/editor/useEditor';
import { useSystems } from '@/hooks/useSystems';
import {
  findCloseUpSlideCount,
  findDividedFaces,
  findWholePanoramaSlideCount,
  hasFaceCutByTemplate,
} from '@/layout/hints';
import { changeSlideCount } from '@/layout/slideCountEdits';
import { formatCount } from '@/utils/formatCount';

function listDividedFrameIds(project: Project): string[] {
  return findDividedFaces(project).map(({ frameId }) => frameId);
}

/** Returns the most useful hint, or null. A dismissal lasts until the editor closes. */
export function useLayoutHint(): NoticeProps | null {
  const { project$, activePanel$, mode$, applyEdit, showAllSlides } = useEditor();
  const { feedback } = useSystems();
  const [isOfferDismissed, setIsOfferDismissed] = useState(false);
  const [isRefitDismissed, setIsRefitDismissed] = useState(false);
  // A face that is on a divider when the editor opens was not put there by an edit.
  const [ignoredFrameIds, setIgnoredFrameIds] = useState(() =>
    listDividedFrameIds(project$.peek())
  );
  const panoramaSlideCount = useValue(() => findWholePanoramaSlideCount(project$.get()));
  const closeUpSlideCount = useValue(() => findCloseUpSlideCount(project$.get()));
  const isHidden = useValue(() => activePanel$.get() !== null || mode$.get() === 'crop');
  const hasCutFace = useValue(() => hasFaceCutByTemplate(project$.get()));
  const dividedSlideIndex = useValue(
    () =>
      findDividedFaces(project$.get()).find(({ frameId }) => !ignoredFrameIds.includes(frameId))
        ?.slideIndex
  );

  function showWholePanorama(slideCount: number): void {
    applyEdit((project) => changeSlideCount(project, slideCount));
    showAllSlides();
    const message = `The whole panorama now spans ${slideCount} slides`;
    feedback.showToast({ message, tone: 'success' });
  }

  if (isHidden) {
    return null;
  }
  if (panoramaSlideCount !== null && !isOfferDismissed) {
    return {
      icon: MoveHorizontal,
      message: 'Show the whole panorama?',
      action: {
        label: `Use ${panoramaSlideCount} slides`,
        onPress: () => showWholePanorama(panoramaSlideCount),
      },
      onDismiss: () => setIsOfferDismissed(true),
    };
  }
  if (closeUpSlideCount !== null && !isOfferDismissed) {
    return {
      icon: ScanFace,
      message: `This close-up fills ${formatCount(closeUpSlideCount, 'slide')}.`,
      action: {
        label: `Use ${formatCount(closeUpSlideCount, 'slide')}`,
        onPress: () => applyEdit((project) => changeSlideCount(project, closeUpSlideCount)),
      },
      onDismiss: () => setIsOfferDismissed(true),
    };
  }
  if (hasCutFace && !isRefitDismissed) {
    return {
      icon: ScanFace,
      message: 'A face no longer fits its frame.',
      action: {
        label: 'Refit layout',
        onPress: () => applyEdit((project) => changeSlideCount(project, project.slideCount)),
      },
      onDismiss: () => setIsRefitDismissed(true),
    };
  }
  if (dividedSlideIndex !== undefined) {
    return {
      icon: ScanFace,
      message: `A face is split between slides ${dividedSlideIndex + 1} and ${dividedSlideIndex + 2}. Drag its photo to one side.`,
      onDismiss: () =>
        setIgnoredFrameIds([...ignoredFrameIds, ...listDividedFrameIds(project$.peek())]),
    };
  }
  return null;
}
