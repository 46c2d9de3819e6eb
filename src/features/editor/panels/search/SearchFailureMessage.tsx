import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { SEARCH_KINDS } from '@/features/editor/panels/search/searchKinds';
import type { SearchKind } from '@/services/SearchClient';
import type { SearchFailure } from '@/systems/searchSession';

interface SearchFailureMessageProps {
  kind: SearchKind;
  failure: SearchFailure;
  /** A row above tiles, rather than the panel's only content. A timeout is always a row. */
  isRow: boolean;
  onRetry(): void;
}

export function SearchFailureMessage({
  kind,
  failure,
  isRow,
  onRetry,
}: SearchFailureMessageProps): ReactNode {
  const action = { label: 'Retry', onPress: onRetry };
  if (failure === 'timeout') {
    return <Notice icon={Hourglass} message="Search is taking too long." action={action} />;
  }
  if (failure === 'offline') {
    const props = { icon: WifiOff, message: SEARCH_KINDS[kind].offlineMessage, action };
    return isRow ? (
      <Notice {...props} />
    ) : (
      <EmptyState isCompact title="No connection" {...props} />
    );
  }
  const title = 'Search unavailable';
  return isRow ? (
    <Notice icon={CloudAlert} message={title} action={action} />
  ) : (
    <EmptyState
      isCompact
      icon={CloudAlert}
      title={title}
      message="Please try again in a moment."
      action={action}
    />
  );
}
