import { createContext } from 'react';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Systems } from '@/systems/createSystems';

export const SystemsContext = createContext<Systems | null>(null);

export function useSystems(): Systems {
  return useRequiredContext(SystemsContext, 'SystemsContext');
}
