import { useValue } from '@legendapp/state/react';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useAccessActions } from '@/features/picker/library/useAccessActions';
import { useSystems } from '@/hooks/useSystems';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { LibraryBrowser } from '@/systems/libraryBrowser';

/** In a lower window, the shelf row would push an empty state's button out of view. */
const MIN_HEIGHT_WITH_SHELF = 720;

interface LibraryPlaceholderProps {
  browser: LibraryBrowser;
  isCompact: boolean;
}

/** Explains why the grid has no photos, and offers the next step. */
export function LibraryPlaceholder({ browser, isCompact }: LibraryPlaceholderProps): ReactNode {
  const { status, isLimited, album } = useValue(browser.state$);
  const { shelf } = useSystems();
  const hasShelfItems = useValue(() => shelf.items$.get().length > 0);
  const { height, isShort } = useWindowLayout();
  const accessActions = useAccessActions();

  function getContent(): ComponentProps<typeof EmptyState> {
    if (status === 'undetermined') {
      return {
        icon: Images,
        title: 'Start with your photos',
        message: 'Frieze needs photo access to lay them out. They never leave this device.',
        action: { label: 'Continue', onPress: browser.requestAccess },
      };
    }
    if (status === 'denied') {
      return {
        icon: Images,
        title: 'Frieze can’t see your photos',
        message: 'Allow photo access to lay them out. They never leave this device.',
        action: accessActions.openSettings,
      };
    }
    if (status === 'failed') {
      return {
        icon: ImageOff,
        title: 'Your photos didn’t load',
        message: 'Frieze couldn’t read your library just now.',
        action: { label: 'Try again', onPress: () => browser.selectAlbum(album) },
      };
    }
    if (isLimited) {
      return {
        icon: Images,
        title: 'No photos allowed yet',
        message: 'Frieze sees only the photos you select for it.',
        action: accessActions.selectMore,
      };
    }
    if (album) {
      return {
        icon: Images,
        title: 'This album is empty',
        message: 'Choose another album, or look through all your photos.',
        action: { label: 'Show all photos', onPress: () => browser.selectAlbum(null) },
      };
    }
    return {
      icon: Images,
      title: 'No photos yet',
      message: 'Take a few, or share some to Frieze from another app.',
      action: { label: 'Check again', onPress: () => browser.selectAlbum(null) },
    };
  }

  const { icon, ...content } = getContent();
  const isCrowded = hasShelfItems && height < MIN_HEIGHT_WITH_SHELF;
  const hasIcon = !(isCrowded && (isShort || isCompact));
  return (
    <EmptyState {...content} icon={hasIcon ? icon : null} isCompact={isCompact || isCrowded} />
  );
}
