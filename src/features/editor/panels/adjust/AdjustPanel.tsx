import { useValue } from '@legendapp/state/react';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { getSlideIndexAt } from '@/document/canvas';
import { getPhotoFrames } from '@/document/photoFrame';
import { ApplyToAllButton } from '@/features/editor/panels/ApplyToAllButton';
import { AdjustControls } from '@/features/editor/panels/adjust/AdjustControls';
import { Panel } from '@/features/editor/panels/Panel';
import { useEditor } from '@/features/editor/useEditor';

export function AdjustPanel(): ReactNode {
  const editor = useEditor();
  const project = useValue(editor.project$);
  const selectedFrameId = useValue(editor.selectedFrameId$);
  const slideIndex = useValue(editor.visibleSlideIndex$);
  const photos = getPhotoFrames(project);

  if (photos.length === 0) {
    return (
      <Panel title="Adjust">
        <EmptyState
          isCompact
          icon={SlidersHorizontal}
          title="No photos to adjust"
          message="Add a photo to try filters and warmth."
          action={{ label: 'Add a photo', onPress: () => editor.openPanel('addPhoto') }}
        />
      </Panel>
    );
  }

  const selectedPhoto = photos.find(({ id }) => id === selectedFrameId);
  const visiblePhoto = photos.find(({ x }) => getSlideIndexAt(project, x) === slideIndex);
  const photo = selectedPhoto ?? visiblePhoto ?? photos[0];
  const { filterId, filterIntensity, warmth } = photo;
  return (
    <Panel title="Adjust">
      <AdjustControls photo={photo} frameId={selectedPhoto?.id ?? null} />
      {photos.length > 1 && (
        <View className="min-h-11 flex-row items-center justify-between gap-3">
          <Text variant="caption" isMuted className="shrink">
            {selectedPhoto
              ? 'Adjusting this photo'
              : 'Adjusting all photos. Tap one to adjust it alone.'}
          </Text>
          {selectedPhoto && <ApplyToAllButton values={{ filterId, filterIntensity, warmth }} />}
        </View>
      )}
    </Panel>
  );
}
