/** For tests that cause the failures which `runBestEffort` logs. */
export function silenceWarnings(): void {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
}
