import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function ProjectsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
