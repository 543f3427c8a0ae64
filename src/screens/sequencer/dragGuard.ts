/** Covers the delay between the end of a drag and the press that its release reports. */
const RELEASE_DELAY_MS = 80;

/** Tells a press from the release of a drag, which a pointer reports as a press too. */
interface DragGuard {
  startDrag: () => void;
  endDrag: () => void;
  /** Allows presses at once, after a drag whose end was not reported. */
  reset: () => void;
  isPressSuppressed: () => boolean;
}

export function createDragGuard(): DragGuard {
  let isSuppressed = false;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;
  return {
    startDrag() {
      clearTimeout(releaseTimer);
      isSuppressed = true;
    },
    endDrag() {
      releaseTimer = setTimeout(() => (isSuppressed = false), RELEASE_DELAY_MS);
    },
    reset() {
      isSuppressed = false;
    },
    isPressSuppressed: () => isSuppressed,
  };
}
