import type { ReactNode } from 'react';
import { Text } from '@/components/Text';

export function SectionLabel({ label }: { label: string }): ReactNode {
  return (
    <Text role="heading" variant="caption" isMuted className="pt-1.5 pb-0.5 font-semibold">
      {label}
    </Text>
  );
}
