import { useValue } from '@legendapp/state/react';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import type { NoticeProps } from '@/components/Notice';
import type { Project } from '@/document/schema';
import { useEditor } from '@/features/editor/useEditor';
import { useSystems } from '@/hooks/useSystems';
import { findDividedFaces, hasFaceCutByTemplate } from '@/layout/hints';
import { changeSlideCount } from '@/layout/slideCountEdits';
import { findSlideCountOffer, type SlideCountOffer } from '@/layout/slideCountOffer';
import { formatCount } from '@/utils/formatCount';

const OFFER_NOTICES: Record<SlideCountOffer['reason'], NoticeProps> = {
  cutPanorama: { icon: MoveHorizontal, message: 'Show the whole panorama?' },
  dividedFace: { icon: ScanFace, message: 'Keep every face whole?' },
  closeUp: { icon: ScanFace, message: 'This close-up suits fewer slides.' },
};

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
  const isHidden = useValue(() => activePanel$.get() !== null || mode$.get() === 'crop');
  const offer = useValue(() =>
    isHidden || isOfferDismissed ? null : findSlideCountOffer(project$.get())
  );
  const hasCutFace = useValue(() => hasFaceCutByTemplate(project$.get()));
  const dividedSlideIndex = useValue(
    () =>
      findDividedFaces(project$.get()).find(({ frameId }) => !ignoredFrameIds.includes(frameId))
        ?.slideIndex
  );

  function acceptOffer({ reason, slideCount }: SlideCountOffer): void {
    applyEdit((project) => changeSlideCount(project, slideCount));
    showAllSlides();
    setIsOfferDismissed(true);
    if (reason === 'cutPanorama') {
      const message = `The whole panorama now spans ${slideCount} slides`;
      feedback.showToast({ message, tone: 'success' });
    }
  }

  if (isHidden) {
    return null;
  }
  if (offer) {
    const label = `Use ${formatCount(offer.slideCount, 'slide')}`;
    return {
      ...OFFER_NOTICES[offer.reason],
      action: { label, onPress: () => acceptOffer(offer) },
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
