import { useValue } from '@legendapp/state/react';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMenu } from '@/hooks/useMenu';
import { useSystems } from '@/hooks/useSystems';
import type { Album } from '@/services/PhotoLibrary';
import type { MenuItem } from '@/systems/feedback';
import type { LibraryBrowser } from '@/systems/libraryBrowser';

interface AlbumMenuProps {
  browser: LibraryBrowser;
  /** The smaller form, for panels. */
  isCompact?: boolean;
}

function getAlbumTitle(album: Album | null): string {
  return album?.title ?? 'Recents';
}

export function AlbumMenu({ browser, isCompact = false }: AlbumMenuProps): ReactNode {
  const { feedback, services } = useSystems();
  const selectedAlbum = useValue(() => browser.state$.get().album);
  const [isLoading, setIsLoading] = useState(false);
  const { anchorRef, openMenu } = useMenu();

  function createMenuItem(album: Album | null): MenuItem {
    return {
      label: getAlbumTitle(album),
      detail: album?.photoCount.toLocaleString(),
      isSelected: album?.id === selectedAlbum?.id,
      onPress: () => browser.selectAlbum(album),
    };
  }

  // Counting the albums scans the whole library, so it waits until the user asks for them.
  async function openAlbumMenu(): Promise<void> {
    setIsLoading(true);
    try {
      openMenu([null, ...(await services.photoLibrary.getAlbums())].map(createMenuItem));
    } catch {
      feedback.showToast({ message: 'Your albums didn’t load. Try again.', tone: 'error' });
    }
    setIsLoading(false);
  }

  return (
    <Touchable
      ref={anchorRef}
      aria-label={`Album: ${getAlbumTitle(selectedAlbum)}`}
      aria-busy={isLoading}
      className="min-h-11 shrink flex-row items-center gap-1"
      onPress={isLoading ? undefined : openAlbumMenu}
    >
      <Text
        variant={isCompact ? 'callout' : 'subheading'}
        numberOfLines={1}
        className={isCompact ? 'shrink font-semibold' : 'shrink'}
      >
        {getAlbumTitle(selectedAlbum)}
      </Text>
      <View className="w-5 items-center">
        {isLoading ? <Spinner /> : <Icon icon={ChevronDown} size={16} />}
      </View>
    </Touchable>
  );
}
