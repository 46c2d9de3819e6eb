import type { Locator, Page } from '@playwright/test';
import type { Project } from '@/document/schema';

export const TOOL_NAMES = [
  'Layout',
  'Add photo',
  'Text',
  'Sticker',
  'Background',
  'Adjust',
  'Format',
  'Slides',
  'Save',
];

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Launches, or relaunches, the app and waits for the Start screen. */
export async function launchApp(page: Page): Promise<void> {
  await page.goto('/');
  await getButton(page, 'New project').waitFor();
}

/** Writes key-value storage entries for the next launch. */
export async function seedStorage(page: Page, entries: Record<string, string>): Promise<void> {
  await page.goto('/blank.html');
  await page.evaluate((values) => Object.assign(localStorage, values), entries);
}

export function seedProjects(page: Page, projects: Project[]): Promise<void> {
  const entries = projects.map((project) => [`project:${project.id}`, JSON.stringify(project)]);
  return seedStorage(page, Object.fromEntries(entries));
}

export async function continueProject(page: Page): Promise<void> {
  await getButton(page, 'Continue project').click();
  await getButton(page, 'Undo').waitFor();
}

/** Launches the app with `project` open in the editor. */
export async function openProject(page: Page, project: Project): Promise<void> {
  await seedProjects(page, [project]);
  await launchApp(page);
  await continueProject(page);
}

/** Returns the stored projects, most recently modified first. Poll it: autosave takes 1 s. */
export function readStoredProjects(page: Page): Promise<Project[]> {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('project:'))
      .map((key) => JSON.parse(localStorage[key]))
      .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt))
  );
}

export async function readStoredProject(page: Page): Promise<Project> {
  return (await readStoredProjects(page))[0];
}

export function grantPro(page: Page): Promise<void> {
  return page.evaluate(() => devControls.setEntitlement('yearly'));
}

/** Call it before the app launches. */
export async function setSafeAreaInsets(
  page: Page,
  insets: { top?: number; bottom?: number; left?: number; right?: number }
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
