/** Lets pending input, layout and I/O callbacks run before work that blocks JavaScript. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
