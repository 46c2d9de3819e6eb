import { useValue } from '@legendapp/state/react';
import { Image, type ImageStyle } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { PendingOverlay } from '@/components/PendingOverlay';
import { SelectionRing } from '@/components/SelectionRing';
import { Touchable } from '@/components/Touchable';
import { SEARCH_KINDS } from '@/features/editor/panels/search/searchKinds';
import { useEditor } from '@/features/editor/useEditor';
import { useSystems } from '@/hooks/useSystems';
import { ANONYMOUS_HEADERS, type SearchKind, type SearchResult } from '@/services/SearchClient';
import { isDownloadOfResult } from '@/systems/search';
import { getRecentPath } from '@/systems/searchRecents';
import { useThemeName } from '@/theme/ThemeProvider';
import { mergeClassNames } from '@/utils/mergeClassNames';

const IMAGE_STYLE: ImageStyle = { flex: 1 };

interface ResultTileProps {
  kind: SearchKind;
  result: SearchResult;
  /** A recent result shows its local file. */
  isRecent: boolean;
  isPending: boolean;
  onChoose(result: SearchResult): void;
}

/** Fills its parent. */
export function ResultTile({
  kind,
  result,
  isRecent,
  isPending,
  onChoose,
}: ResultTileProps): ReactNode {
  const { fileStorage } = useSystems().services;
  const { project$ } = useEditor();
  const needsContrast = useThemeName() === result.tone;
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isSticker = kind === 'sticker';
  const isSelected = useValue(() => {
    const { background } = project$.get();
    return !isSticker && isDownloadOfResult(background.value, result);
  });
  const uri = isRecent ? fileStorage.getUri(getRecentPath(kind, result)) : result.thumbUrl;
  const source = useMemo(
    () => (isRecent ? { uri } : { uri, headers: ANONYMOUS_HEADERS }),
    [isRecent, uri]
  );

  return (
    <Touchable
      testID={`search-${isRecent ? 'recent' : 'result'}-${result.id}`}
      role={isSticker ? 'button' : 'radio'}
      aria-label={result.title ?? SEARCH_KINDS[kind].resultLabel}
      aria-checked={isSticker ? undefined : isSelected}
      aria-busy={isPending}
      className="flex-1"
      onPress={() => onChoose(result)}
    >
      <View
        className={mergeClassNames(
          'flex-1 overflow-hidden rounded-thumbnail bg-control',
          isSticker ? 'p-2' : 'border border-separator'
        )}
      >
        {needsContrast && <View className="absolute inset-0 bg-content-muted opacity-85" />}
        <Image
          accessibilityLabel=""
          source={source}
          recyclingKey={uri}
          cachePolicy={isRecent ? 'memory' : 'memory-disk'}
          contentFit={isSticker ? 'contain' : 'cover'}
          transition={120}
          style={IMAGE_STYLE}
          onLoad={() => setFailedUri(null)}
          onError={() => setFailedUri(uri)}
        />
        {failedUri === uri && (
          <View className="absolute inset-0 items-center justify-center bg-control">
            <Icon icon={ImageOff} color="content-muted" />
          </View>
        )}
        {isPending && <PendingOverlay />}
      </View>
      {isSelected && <SelectionRing />}
    </Touchable>
  );
}
