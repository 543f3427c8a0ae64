const AUTOSAVE_DELAY_MS = 1000;

interface Autosave {
  /** Saves one second after the last call. */
  scheduleSave: () => void;
  /** Performs a scheduled save now. */
  flushSave: () => void;
}

export function createAutosave(saveDocument: () => void): Autosave {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushSave(): void {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    saveDocument();
  }

  function scheduleSave(): void {
    clearTimeout(timer);
    timer = setTimeout(flushSave, AUTOSAVE_DELAY_MS);
  }

  return { scheduleSave, flushSave };
}
