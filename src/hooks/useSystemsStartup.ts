import { useEffect, useState } from 'react';
import type { Systems } from '@/systems/createSystems';
import { loadStoredState } from '@/systems/loadStoredState';
import { runBestEffort } from '@/utils/runBestEffort';

/** Starts the work that launch does not wait for. Returns the function that stops listening. */
function startBackgroundWork(systems: Systems): () => void {
  const { services, entitlement, fonts, projects, projectThumbnails, shares, shelf } = systems;
  const [latestProject] = projects.visibleProjects$.peek();
  const removeBillingListener = services.billing.addChangeListener(entitlement.refreshEntitlement);
  const removeShareListener = services.shareReceiver.addShareListener(shares.importShare);
  void entitlement.refreshEntitlement();
  void shares.importShare();
  void shelf.purgeRemovedItems();
  void runBestEffort('preload the fonts', () => fonts.loadFonts([]));
  // The app can have ended in the middle of an edit.
  if (latestProject) {
    void projectThumbnails.updateThumbnail(latestProject.id);
  }
  return () => {
    removeBillingListener();
    removeShareListener();
  };
}

/** Loads stored state and listens to the services. Returns true once the first screen can show. */
export function useSystemsStartup(systems: Systems): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    void loadStoredState(systems).then(() => setIsLoaded(true));
  }, [systems]);
  useEffect(() => (isLoaded ? startBackgroundWork(systems) : undefined), [isLoaded, systems]);
  return isLoaded;
}
