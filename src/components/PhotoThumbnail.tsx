import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useSystems } from '@/hooks/useSystems';
import { getAssetUri } from '@/services/assetUri';

interface PhotoThumbnailProps {
  assetRef: string;
  size: number;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** A square thumbnail of a library or shelf photo. It is safe in a recycled list cell. */
export function PhotoThumbnail({ assetRef, size, children }: PhotoThumbnailProps): ReactNode {
  const uri = getAssetUri(useSystems().services, assetRef);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View
      aria-hidden
      className="pointer-events-none items-center justify-center overflow-hidden rounded-thumbnail bg-control"
      style={{ width: size, height: size }}
    >
      {failedUri === uri ? (
        <Icon icon={ImageOff} color="content-muted" />
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          autoplay={false}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      )}
      {children}
    </View>
  );
}
