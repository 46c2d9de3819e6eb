import { useValue } from '@legendapp/state/react';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { useEditor } from '@/features/editor/useEditor';
import type { SceneResources } from '@/rendering/sceneTypes';

/** An unreadable background image stops a save, and has no frame to hold a card. */
export function MissingBackground({ resources }: { resources: SceneResources }): ReactNode {
  const { project$, activePanel$, openPanel } = useEditor();
  const errorCode = resources.assetErrors.get(useValue(() => project$.get().background.value));
  const hasPanel = useValue(() => activePanel$.get() !== null);
  if (!errorCode || errorCode === 'access-denied' || hasPanel) {
    return null;
  }
  return (
    <View className="w-full max-w-[480px] self-center px-4">
      <Notice
        icon={ImageOff}
        message={
          errorCode === 'cloud-only'
            ? 'The background photo is only in iCloud.'
            : 'The background photo is missing.'
        }
        action={{ label: 'Change', onPress: () => openPanel('background') }}
      />
    </View>
  );
}
