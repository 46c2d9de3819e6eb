import { useEffect, useState } from 'react';
import type { Systems } from '@/systems/createSystems';

/** Loads stored state and listens to the services. Returns true once the first screen can show. */
export function useSystemsStartup(systems: Systems): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    const { services, entitlement, projects, settings, shelf } = systems;
    void Promise.all([
      entitlement.refreshEntitlement(),
      projects.loadProjectList(),
      settings.loadSettings(),
      shelf.loadShelf(),
    ]).then(() => setIsLoaded(true));
    return services.billing.addChangeListener(entitlement.refreshEntitlement);
  }, [systems]);
  return isLoaded;
}
