/** Runs work whose failure loses no user data. A failure is logged and resolves with undefined. */
export async function runBestEffort<T>(
  description: string,
  runTask: () => Promise<T>
): Promise<T | undefined> {
  try {
    return await runTask();
  } catch (error) {
    console.warn(`Failed to ${description}`, error);
    return undefined;
  }
}
