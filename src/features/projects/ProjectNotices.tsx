import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import type { UnreadableReason } from '@/document/serialization';
import { useSystems } from '@/hooks/useSystems';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { formatCount } from '@/utils/formatCount';

function useUnreadableCount(reason: UnreadableReason): number {
  const { index$ } = useSystems().projects;
  return useValue(() => index$.get().unreadableReasons.filter((other) => other === reason).length);
}

function describeHiddenProjects(count: number): string {
  return count === 1
    ? '1 more project is hidden. It returns when you renew Pro.'
    : `${count} more projects are hidden. They return when you renew Pro.`;
}

/** Accounts for every project that the grid does not show. */
export function ProjectNotices(): ReactNode {
  const navigation = useNavigation();
  const { entitlement, projects } = useSystems();
  const isPro = useValue(() => entitlement.entitlement$.get().isPro);
  const hiddenCount = useValue(projects.hiddenProjectCount$);
  const corruptCount = useUnreadableCount('corrupt');
  const newerVersionCount = useUnreadableCount('newer-version');
  const hasProjects = useValue(() => projects.visibleProjects$.get().length > 0);
  const { widthClass, isShort } = useWindowLayout();
  const className = widthClass === 'expanded' && !isShort ? 'mb-3 max-w-[560px]' : 'mb-3';
  const openPaywall = (): void => navigation.navigate('Paywall');
  return (
    <>
      {hiddenCount > 0 && (
        <Notice
          icon={EyeOff}
          message={describeHiddenProjects(hiddenCount)}
          action={{ label: 'Renew', onPress: openPaywall }}
          className={className}
        />
      )}
      {!isPro && hasProjects && hiddenCount === 0 && (
        <Notice
          icon={Lock}
          message="The free version keeps your latest project. Pro keeps them all."
          action={{ label: 'Unlock', onPress: openPaywall }}
          className={className}
        />
      )}
      {newerVersionCount > 0 && (
        <Notice
          icon={CircleArrowUp}
          message={`Update Frieze to open ${formatCount(newerVersionCount, 'project')} made with a newer version.`}
          className={className}
        />
      )}
      {corruptCount > 0 && (
        <Notice
          icon={TriangleAlert}
          isError
          message={`${formatCount(corruptCount, 'project')} can’t be read. Nothing was changed or deleted.`}
          action={{ label: 'Report', onPress: () => navigation.navigate('Report') }}
          className={className}
        />
      )}
    </>
  );
}
