import type { Systems } from '@/systems/createSystems';
import { formatCount } from '@/utils/formatCount';
import { runBestEffort } from '@/utils/runBestEffort';

const REPORTED_COUNT_KEY = 'reportedUnreadableCount';

/** Shows a toast when the count has grown. The Projects screen has the permanent notice. */
async function reportUnreadableProjects({ feedback, projects, services }: Systems): Promise<void> {
  const { isLoaded, unreadableReasons } = projects.index$.peek();
  if (!isLoaded) {
    const message = 'Your projects didn’t load. Nothing was changed or deleted.';
    feedback.showToast({ message, tone: 'error' });
    return;
  }
  const count = unreadableReasons.length;
  const reportedCount = Number(await services.keyValueStorage.getItem(REPORTED_COUNT_KEY));
  if (count > reportedCount) {
    const message = `${formatCount(count, 'project')} can’t be opened. Nothing was changed or deleted.`;
    feedback.showToast({ message, tone: 'error' });
  }
  if (count !== reportedCount) {
    await services.keyValueStorage.setItem(REPORTED_COUNT_KEY, String(count));
  }
}

/** Reads everything that the first screen needs. A store that fails keeps its default state. */
export async function loadStoredState(systems: Systems): Promise<void> {
  await Promise.all([
    runBestEffort('load the entitlement', systems.entitlement.loadEntitlement),
    runBestEffort('load the project list', systems.projects.loadProjectList),
    runBestEffort('load the report draft', systems.reportDraft.loadDraft),
    runBestEffort('load the settings', systems.settings.loadSettings),
    runBestEffort('load the shelf', systems.shelf.loadShelf),
  ]);
  await runBestEffort('report unreadable projects', () => reportUnreadableProjects(systems));
}
