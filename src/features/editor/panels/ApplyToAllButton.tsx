import { useValue } from '@legendapp/state/react';
import isEqual from 'fast-deep-equal';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { type PhotoAppearance, setPhotoAppearance } from '@/document/appearanceEdits';
import { getPhotoFrames } from '@/document/photoFrame';
import { useEditor } from '@/features/editor/useEditor';
import { useSystems } from '@/hooks/useSystems';

/** Copies `values` to every photo. It is absent when the project has one photo. */
export function ApplyToAllButton({ values }: { values: Partial<PhotoAppearance> }): ReactNode {
  const editor = useEditor();
  const { feedback } = useSystems();
  const project = useValue(editor.project$);
  const photoCount = getPhotoFrames(project).length;

  function applyToAll(): void {
    editor.applyEdit((current) => setPhotoAppearance(current, null, values));
    feedback.showToast({ message: `Applied to ${photoCount} photos`, tone: 'success' });
  }

  if (photoCount < 2) {
    return null;
  }
  return (
    <Button
      label="Apply to all"
      icon={CheckCheck}
      variant="secondary"
      size="small"
      disabled={isEqual(setPhotoAppearance(project, null, values), project)}
      onPress={applyToAll}
    />
  );
}
