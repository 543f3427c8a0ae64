/**
 * A browser clicks whatever lies under a lifted finger, which iOS does not. Without this listener,
 * the long press that opens the Step editor would also press one of its controls.
 */
export function preventClickThrough(event: TouchEvent): void {
  const touch = event.changedTouches[0];
  if (touch === undefined || !event.cancelable) return;
  const dialog = document.elementFromPoint(touch.clientX, touch.clientY)?.closest('[role=dialog]');
  if (dialog && !event.composedPath().includes(dialog)) event.preventDefault();
}
