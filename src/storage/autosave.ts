const AUTOSAVE_DELAY_MS = 1000;

export interface Autosave {
  /** Saves one second after the last call. */
  schedule: () => void;
  /** Performs a scheduled save now. */
  flush: () => void;
}

export function createAutosave(save: () => void): Autosave {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    save();
  }

  function schedule(): void {
    clearTimeout(timer);
    timer = setTimeout(flush, AUTOSAVE_DELAY_MS);
  }

  return { schedule, flush };
}
