import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function PaywallScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
