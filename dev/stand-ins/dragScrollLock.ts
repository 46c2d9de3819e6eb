function preventDuringDrag(event: Event): void {
  if (event.cancelable && document.querySelector('[data-testid="drag-preview"]')) {
    event.preventDefault();
  }
}

/** On a phone, a photo drag takes the touch from its list. A browser would scroll and cancel it. */
export function installDragScrollLock(): void {
  document.addEventListener('touchmove', preventDuringDrag, { passive: false, capture: true });
  document.addEventListener('contextmenu', preventDuringDrag, { capture: true });
}
