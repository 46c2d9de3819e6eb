import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { SEARCH_KINDS } from '@/features/editor/panels/search/searchKinds';
import type { SearchKind } from '@/services/SearchClient';
import type { SearchState } from '@/systems/searchSession';

interface SearchMessageProps {
  kind: SearchKind;
  state: SearchState;
  /** A row above tiles, rather than the panel's only content. */
  isRow?: boolean;
  hasIcon?: boolean;
  onRetry(): void;
  onClear(): void;
}

/** Explains a failed search, or else one with no results. */
export function SearchMessage({
  kind,
  state: { failure, query },
  isRow = false,
  hasIcon = true,
  onRetry,
  onClear,
}: SearchMessageProps): ReactNode {
  const { emptyTitle, offlineMessage } = SEARCH_KINDS[kind];
  const contents = {
    offline: { icon: WifiOff, title: 'No connection', message: offlineMessage },
    timeout: { icon: Hourglass, title: 'Slow connection', message: 'Search took too long.' },
    unavailable: {
      icon: CloudAlert,
      title: 'Search unavailable',
      message: 'Try again in a moment.',
    },
    empty: {
      icon: SearchX,
      title: emptyTitle,
      message: `Nothing matches “${query}”. Try another word.`,
    },
  };
  const { icon, title, message } = contents[failure ?? 'empty'];
  const action = failure
    ? { label: 'Retry', onPress: onRetry }
    : { label: 'Show featured', onPress: onClear };

  if (isRow) {
    const rowMessage = failure === 'unavailable' ? title : message;
    return <Notice icon={icon} message={rowMessage} action={action} className="my-1" />;
  }
  return (
    <EmptyState
      isCompact
      icon={hasIcon ? icon : null}
      title={title}
      message={message}
      action={action}
    />
  );
}
