/** On an iPad a pan follows the fingers. On the web, Gesture Handler follows the opposite delta. */
export function installTrackpad(): void {
  window.addEventListener(
    'wheel',
    (event) =>
      Object.defineProperties(event, {
        deltaX: { value: -event.deltaX },
        deltaY: { value: -event.deltaY },
      }),
    { capture: true, passive: true }
  );
}
