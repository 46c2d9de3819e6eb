import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SceneThumbnail } from '@/components/SceneThumbnail';
import { Text } from '@/components/Text';
import { getSlideHeight } from '@/document/formats';
import type { Size } from '@/document/geometry';
import { getPhotoFrames } from '@/document/photoFrame';
import { useSystems } from '@/hooks/useSystems';
import type { SceneDocument } from '@/rendering/sceneTypes';
import { getAssetUri } from '@/services/assetUri';
import { createRange } from '@/utils/createRange';

const COLUMN_COUNT = 3;
const TILE_GAP = 2;
const MAX_GRID_WIDTH = 720;
const CAPTION_HEIGHT = 56;

/** The cover as the first 3:4 tile of a profile grid, among dimmed photos of the project. */
export function ProfilePreview({
  document,
  area,
}: {
  document: SceneDocument;
  area: Size;
}): ReactNode {
  const { services } = useSystems();
  const uris = getPhotoFrames(document).map(({ assetRef }) => getAssetUri(services, assetRef));
  const tileRatio = getSlideHeight('portrait');
  const maxHeight = area.height - CAPTION_HEIGHT;
  const columnWidth = (Math.min(area.width, MAX_GRID_WIDTH) + TILE_GAP) / COLUMN_COUNT - TILE_GAP;
  const width = Math.floor(Math.min(columnWidth, maxHeight / tileRatio));
  const tile = { width, height: Math.floor(width * tileRatio) };
  const rowCount = Math.min(Math.floor(maxHeight / tile.height), 3);

  return (
    <View className="items-center justify-center gap-4" style={{ height: area.height }}>
      <View
        accessible
        role="img"
        aria-label="Slide 1 as a profile tile"
        className="flex-row flex-wrap justify-center"
        style={{ width: COLUMN_COUNT * (width + TILE_GAP), gap: TILE_GAP }}
      >
        <View
          testID="profile-tile"
          className="items-center justify-center overflow-hidden"
          style={tile}
        >
          <SceneThumbnail
            document={document}
            slideIndex={0}
            width={Math.ceil(Math.max(width, tile.height / getSlideHeight(document.format)))}
          />
        </View>
        {createRange(rowCount * COLUMN_COUNT - 1).map((index) => (
          <View key={index} className="bg-control" style={tile}>
            <Image
              source={uris[(index + 1) % uris.length]}
              accessibilityLabel=""
              style={{ flex: 1, opacity: 0.25 }}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" isMuted maxFontSizeMultiplier={1.4} className="px-6 text-center">
        Your profile shows slide 1 as a 3:4 tile.
      </Text>
    </View>
  );
}
