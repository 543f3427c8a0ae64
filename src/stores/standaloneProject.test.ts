import { buildSong } from '@/dev/fixtures/buildProject';
import { createStorage, flushPromises, launchLibrary, readStoredProject } from '@/test/library';
import { formatEvents, recordEvents } from '@/test/sentEvents';

let storage;
let library;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-02-01T00:00:00Z') });
  storage = createStorage({
    patterns: [{}, { tracks: [{ hits: 'xxxx' }] }],
    song: buildSong([[2, 1]]),
  });
  library = await launchLibrary(storage);
  await library.openProject('project');
});

function getStoredTempo() {
  return readStoredProject(storage, 'project').tempo;
}

describe('autosave', () => {
  it.each([
    [999, 120],
    [1000, 90],
  ])('%i ms after setting tempo 90 has stored tempo %i', async (delayMs, expectedTempo) => {
    library.getPlayback().setTempo(90);
    await jest.advanceTimersByTimeAsync(delayMs);

    expect(getStoredTempo()).toBe(expectedTempo);
  });

  it('restarts its delay with each edit', async () => {
    library.getPlayback().setTempo(90);
    await jest.advanceTimersByTimeAsync(900);
    library.getPlayback().setTempo(80);
    await jest.advanceTimersByTimeAsync(999);

    expect(getStoredTempo()).toBe(120);
  });

  it('updates the list', async () => {
    library.getPlayback().setTempo(90);
    await jest.advanceTimersByTimeAsync(1000);

    expect(library.getState().summaries).toMatchObject([
      { tempo: 90, updatedAt: '2027-02-01T00:00:00.000Z' },
    ]);
  });

  it.each([
    ['going to the background', () => library.services.lifecycle.enterBackground()],
    ['closing', () => library.closeProject('project')],
  ])('saves at once on %s', async (_, triggerSave) => {
    library.getPlayback().setTempo(90);

    triggerSave();
    await flushPromises();

    expect(getStoredTempo()).toBe(90);
  });

  it('saves an edit in the background at once', async () => {
    library.services.lifecycle.enterBackground();

    library.getPlayback().setTempo(90);
    await flushPromises();

    expect(getStoredTempo()).toBe(90);
  });

  it('waits again after returning to the foreground', async () => {
    library.services.lifecycle.enterBackground();
    library.services.lifecycle.enterForeground();

    library.getPlayback().setTempo(90);
    await flushPromises();

    expect(getStoredTempo()).toBe(120);
  });

  it('writes nothing for a song that was only played', async () => {
    const setItem = jest.spyOn(storage, 'setItem');

    library.getPlayback().play();
    library.services.core.advanceTime(3000);
    library.closeProject('project');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('after a failed save', () => {
  beforeEach(async () => {
    storage.isFailing = true;
    library.getPlayback().setTempo(90);
    await jest.advanceTimersByTimeAsync(1000);
  });

  it('shows a toast', () => {
    expect(library.getToast().message).toBe('Couldn’t save your changes');
  });

  it('keeps the edit through closing and reopening', async () => {
    library.closeProject('project');
    await library.openProject('project');

    expect(library.getOpenProject().tempo).toBe(90);
  });

  it('retries on the next edit', async () => {
    storage.isFailing = false;

    library.editProject((draft) => (draft.layout = 'comfort'));
    await jest.advanceTimersByTimeAsync(1000);

    expect(getStoredTempo()).toBe(90);
  });

  it('retries on going to the background', async () => {
    storage.isFailing = false;

    library.services.lifecycle.enterBackground();
    await flushPromises();

    expect(getStoredTempo()).toBe(90);
  });
});

describe('playback', () => {
  it('continues in the background, where no timer fires', () => {
    const { core, lifecycle } = library.services;
    library.getPlayback().play();
    lifecycle.enterBackground();
    core.advanceTime(20_000);
    const events = recordEvents(core);

    core.advanceTime(10);

    expect(formatEvents(events)).toEqual(['99 24 64']);
  });

  it('stops and releases its notes when the project closes', () => {
    const { core } = library.services;
    const events = recordEvents(core);
    library.getPlayback().play();
    core.advanceTime(50);

    library.closeProject('project');
    core.advanceTime(1000);

    expect(formatEvents(events)).toEqual(['99 24 64', '89 24 00']);
  });

  it('keeps the screen awake', () => {
    library.getPlayback().play();

    expect(library.services.lifecycle.isKeptAwake).toBe(true);
  });

  it('lets the screen lock after the project closes', () => {
    library.getPlayback().play();

    library.closeProject('project');

    expect(library.services.lifecycle.isKeptAwake).toBe(false);
  });
});
