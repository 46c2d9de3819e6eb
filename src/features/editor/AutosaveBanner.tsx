import { useValue } from '@legendapp/state/react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { useEditor } from '@/features/editor/useEditor';

export function AutosaveBanner(): ReactNode {
  const { hasSaveError$, flushAutosave } = useEditor();
  if (!useValue(hasSaveError$)) {
    return null;
  }
  return (
    <View className="w-full max-w-[480px] self-center px-4">
      <Notice
        icon={TriangleAlert}
        isError
        message="Your latest changes aren’t stored yet. Your device may be out of space."
        action={{ label: 'Retry', onPress: flushAutosave }}
      />
    </View>
  );
}
