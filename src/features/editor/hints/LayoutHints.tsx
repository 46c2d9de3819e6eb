import { useValue } from '@legendapp/state/react';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactNode, useState } from 'react';
import { Notice } from '@/components/Notice';
import type { Project } from '@/document/schema';
import { useEditor } from '@/features/editor/useEditor';
import { useSystems } from '@/hooks/useSystems';
import {
  findDividedFaces,
  findWholePanoramaSlideCount,
  hasFaceCutByTemplate,
} from '@/layout/hints';
import { changeSlideCount } from '@/layout/slideCountEdits';

function listDividedFrameIds(project: Project): string[] {
  return findDividedFaces(project).map(({ frameId }) => frameId);
}

/** Stays mounted while hidden, so a dismissal lasts until the editor closes. */
export function LayoutHints({ isVisible }: { isVisible: boolean }): ReactNode {
  const { project$, applyEdit } = useEditor();
  const { feedback } = useSystems();
  const [isOfferDismissed, setIsOfferDismissed] = useState(false);
  const [isRefitDismissed, setIsRefitDismissed] = useState(false);
  // A face that is on a divider when the editor opens was not put there by an edit.
  const [ignoredFrameIds, setIgnoredFrameIds] = useState(() =>
    listDividedFrameIds(project$.peek())
  );
  const project = useValue(project$);
  if (!isVisible) {
    return null;
  }

  const panoramaSlideCount = isOfferDismissed ? null : findWholePanoramaSlideCount(project);
  if (panoramaSlideCount !== null) {
    return (
      <Notice
        icon={MoveHorizontal}
        message="Show the whole panorama?"
        action={{
          label: `Use ${panoramaSlideCount} slides`,
          onPress() {
            applyEdit((current) => changeSlideCount(current, panoramaSlideCount));
            feedback.showToast({
              message: `The whole panorama now spans ${panoramaSlideCount} slides`,
              tone: 'success',
            });
          },
        }}
        onDismiss={() => setIsOfferDismissed(true)}
      />
    );
  }

  if (!isRefitDismissed && hasFaceCutByTemplate(project)) {
    return (
      <Notice
        icon={ScanFace}
        message="A face no longer fits its frame."
        action={{
          label: 'Refit layout',
          onPress: () => applyEdit((current) => changeSlideCount(current, current.slideCount)),
        }}
        onDismiss={() => setIsRefitDismissed(true)}
      />
    );
  }

  const face = findDividedFaces(project).find(({ frameId }) => !ignoredFrameIds.includes(frameId));
  return (
    face && (
      <Notice
        icon={ScanFace}
        message={`A face is split between slides ${face.slideIndex + 1} and ${face.slideIndex + 2}.`}
        onDismiss={() => setIgnoredFrameIds([...ignoredFrameIds, ...listDividedFrameIds(project)])}
      />
    )
  );
}
