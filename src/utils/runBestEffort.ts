/** Runs work whose failure loses no user data, such as cleanup. A failure is logged. */
export async function runBestEffort(
  description: string,
  runTask: () => Promise<unknown>
): Promise<void> {
  try {
    await runTask();
  } catch (error) {
    console.warn(`Failed to ${description}`, error);
  }
}
