import { useValue } from '@legendapp/state/react';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MAX_PHOTO_COUNT } from '@/document/limits';
import type { PhotoSelection } from '@/systems/photoSelection';

/** The selected photos in pick order, and their count. A tap removes one. */
export function SelectionTray({ selection }: { selection: PhotoSelection }): ReactNode {
  const assetRefs = useValue(selection.assetRefs$);
  const scrollRef = useRef<ScrollView>(null);
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {assetRefs.length === 0 ? (
        <Text variant="caption" isMuted className="flex-1">
          Tap photos in the order you want them.
        </Text>
      ) : (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-ml-0.5 flex-1"
          onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
        >
          {assetRefs.map((assetRef, index) => (
            <Touchable
              key={assetRef}
              aria-label={`Remove number ${index + 1}`}
              className="p-0.5"
              onPress={() => selection.togglePhoto(assetRef)}
            >
              <PhotoThumbnail assetRef={assetRef} size={40}>
                <View className="absolute top-0.5 right-0.5 rounded-full bg-black/60 p-0.5">
                  <Icon icon={X} color="on-accent" size={10} strokeWidth={3} />
                </View>
              </PhotoThumbnail>
            </Touchable>
          ))}
        </ScrollView>
      )}
      <Text
        aria-live="polite"
        variant="caption"
        isMuted
        className={assetRefs.length === MAX_PHOTO_COUNT ? 'font-semibold text-accent' : undefined}
      >
        {assetRefs.length} of {MAX_PHOTO_COUNT}
      </Text>
    </View>
  );
}
