import { useValue } from '@legendapp/state/react';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { getSlideIndexAt } from '@/document/canvas';
import { dropPhoto } from '@/document/dropPhoto';
import { canAddPhoto, findFrame } from '@/document/frameEdits';
import { MAX_PHOTO_COUNT } from '@/document/limits';
import { addPhoto } from '@/document/photoEdits';
import type { Project } from '@/document/schema';
import { Panel } from '@/features/editor/panels/Panel';
import { PhotoChooser } from '@/features/editor/panels/photo/PhotoChooser';
import { useEditor } from '@/features/editor/useEditor';
import { createId } from '@/utils/createId';

export function AddPhotoPanel(): ReactNode {
  const editor = useEditor();
  const isAtLimit = useValue(() => !canAddPhoto(editor.project$.get()));
  // Keeps the grid on screen while the sheet closes after the last photo that fits.
  const [isClosing, setIsClosing] = useState(false);

  function addPhotoFrame(edit: (project: Project, frameId: string) => Project): void {
    const frameId = createId();
    editor.applyEdit((project) => edit(project, frameId));
    const frame = findFrame(editor.project$.peek(), frameId);
    // A slow photo can arrive after the user has moved on to another tool.
    if (frame && editor.activePanel$.peek() === 'addPhoto') {
      setIsClosing(true);
      editor.closePanel();
      editor.selectFrame(frameId);
      editor.showSlide(getSlideIndexAt(editor.project$.peek(), frame.x));
    }
  }

  if (isAtLimit && !isClosing) {
    return (
      <Panel title="Add photo">
        <EmptyState
          icon={Images}
          title={`${MAX_PHOTO_COUNT} of ${MAX_PHOTO_COUNT} photos`}
          message="That’s the most a project holds. Delete or replace one to use another."
          isCompact
        />
      </Panel>
    );
  }
  return (
    <Panel title="Add photo" variant="list">
      <PhotoChooser
        onChoose={(source) =>
          addPhotoFrame((project, frameId) =>
            addPhoto(project, frameId, source, editor.visibleSlideIndex$.peek())
          )
        }
        onDrop={(source, point) =>
          addPhotoFrame((project, frameId) => dropPhoto(project, frameId, source, point))
        }
      />
    </Panel>
  );
}
