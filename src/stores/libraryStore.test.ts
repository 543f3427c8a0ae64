import {
  createStorage,
  delayReads,
  flushPromises,
  launchLibrary,
  readStoredProject,
} from '@/test/library';
import { listHitNotes } from '@/test/playback';
import { recordEvents } from '@/test/sentEvents';

const NOW = '2027-02-01T00:00:00.000Z';

let storage;
let library;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  storage = createStorage(
    { id: 'house', name: 'House', tracks: [{ hits: 'xxxx' }] },
    { id: 'techno', name: 'Techno', tracks: [{ hits: 'xxxx', mappingSlot: 1 }] },
  );
  library = await launchLibrary(storage);
});

describe('loadLibrary', () => {
  it('finds no project in a fresh install', async () => {
    expect((await launchLibrary()).getState()).toMatchObject({ status: 'ready', summaries: [] });
  });

  it('fails when the keys cannot be listed', async () => {
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('read failed'));

    expect((await launchLibrary(storage)).getState().status).toBe('failed');
  });

  it('succeeds when called again after a failure', async () => {
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('read failed'));
    const failedLibrary = await launchLibrary(storage);

    await failedLibrary.loadLibrary();

    expect(failedLibrary.getState()).toMatchObject({ status: 'ready', summaries: [{}, {}] });
  });
});

describe('createProject', () => {
  it('saves the project at once', async () => {
    const projectId = library.createProject();
    await flushPromises();

    expect(readStoredProject(storage, projectId)).toMatchObject({
      name: 'New Project',
      createdAt: NOW,
      activeMapping: { name: 'General MIDI Kit' },
    });
  });

  it('numbers a taken name', () => {
    library.createProject();
    library.createProject();

    expect(library.listNames()).toContain('New Project (2)');
  });
});

describe('duplicateProject', () => {
  it('saves the same patterns under a new id and a numbered name', async () => {
    await library.duplicateProject('house');
    await flushPromises();

    expect(readStoredProject(storage, 'id-1')).toEqual({
      ...readStoredProject(storage, 'house'),
      id: 'id-1',
      name: 'House (2)',
      createdAt: NOW,
      updatedAt: NOW,
    });
  });

  it('includes the unsaved edits of the open project', async () => {
    await library.openProject('house');
    library.getPlayback().setTempo(90);

    await library.duplicateProject('house');

    expect(library.getState().summaries[0]).toMatchObject({ name: 'House (2)', tempo: 90 });
  });
});

describe('renameProject', () => {
  it.each([
    ['Garage', 'Garage'],
    ['Techno', 'Techno (2)'],
    ['House', 'House'],
    ['  Garage ', 'Garage'],
    [' ', 'House'],
    ['a'.repeat(41), 'a'.repeat(40)],
  ])('stores %p as %p', async (requestedName, expectedName) => {
    await library.renameProject('house', requestedName);
    await flushPromises();

    expect(readStoredProject(storage, 'house').name).toBe(expectedName);
  });

  it('is not reverted by the pending save of the open project', async () => {
    await library.openProject('house');
    library.getPlayback().setTempo(90);

    await library.renameProject('house', 'Garage');
    await jest.advanceTimersByTimeAsync(1000);

    expect(readStoredProject(storage, 'house')).toMatchObject({ name: 'Garage', tempo: 90 });
  });
});

describe('deleteProject', () => {
  it('is not undone by a pending save', async () => {
    await library.openProject('house');
    library.getPlayback().setTempo(90);

    library.deleteProject('house');
    await jest.advanceTimersByTimeAsync(60_000);

    expect((await launchLibrary(storage)).listNames()).toEqual(['Techno']);
  });

  it('is not undone by the retry of a failed save', async () => {
    storage.isFailing = true;
    await library.renameProject('house', 'Garage');
    await flushPromises();

    library.deleteProject('house');
    storage.isFailing = false;
    await jest.advanceTimersByTimeAsync(60_000);

    expect((await launchLibrary(storage)).listNames()).toEqual(['Techno']);
  });
});

describe('openProject', () => {
  it('saves the project that it replaces', async () => {
    await library.openProject('house');
    library.getPlayback().setTempo(90);

    await library.openProject('techno');
    await flushPromises();

    expect(readStoredProject(storage, 'house').tempo).toBe(90);
  });

  it('does not interrupt the open project', async () => {
    await library.openProject('house');
    library.getPlayback().play();

    await library.openProject('house');

    expect(library.getPlayback().isPlaying).toBe(true);
  });

  it('says that an unknown project has been deleted', async () => {
    await library.openProject('unknown');

    expect(library.getToast().detail).toBe('It has been deleted.');
  });

  it.each([
    ['setFillActive', (playback) => playback.setFillActive(false)],
    ['setTempo', (playback) => playback.setTempo(20)],
    ['stop', (playback) => playback.stop()],
    ['closeProject', () => library.closeProject('house')],
  ])('ignores a late %s of the project that it replaced', async (_, callLateAction) => {
    const events = recordEvents(library.services.core);
    await library.openProject('house');
    const replacedPlayback = library.getPlayback();
    await library.openProject('techno');
    library.getPlayback().play();

    callLateAction(replacedPlayback);
    library.services.core.advanceTime(500);

    expect(listHitNotes(events)).toEqual([38, 38, 38, 38]);
  });
});

describe('actions that overlap a slow read', () => {
  beforeEach(() => delayReads(storage, 100));

  it('does not open a project that was closed meanwhile', async () => {
    library.openProject('house');
    library.closeProject('house');
    await jest.advanceTimersByTimeAsync(1000);

    expect(library.getOpenProject()).toBeUndefined();
  });

  it('resolves both requests when a project is opened, closed and opened again', async () => {
    const firstRequest = library.openProject('house');
    library.closeProject('house');
    const secondRequest = library.openProject('house');
    await jest.advanceTimersByTimeAsync(1000);

    expect([await firstRequest, await secondRequest]).toEqual([true, true]);
  });

  it('opens only the last of two requested projects', async () => {
    const requests = [library.openProject('house'), library.openProject('techno')];
    await jest.advanceTimersByTimeAsync(1000);

    expect(await Promise.all(requests)).toEqual([false, true]);
  });

  it('opens a project once when it is requested twice', async () => {
    library.openProject('house').then(() => library.getPlayback().play());
    library.openProject('house');
    await jest.advanceTimersByTimeAsync(1000);

    expect(library.getPlayback().isPlaying).toBe(true);
  });

  it('opens a project under the name that it is being given', async () => {
    library.renameProject('house', 'Garage');
    library.openProject('house');
    await jest.advanceTimersByTimeAsync(1000);

    expect(library.getOpenProject().name).toBe('Garage');
  });

  it('keeps the last edit of a project that closes during its rename', async () => {
    library.openProject('house');
    await jest.advanceTimersByTimeAsync(100);
    library.getPlayback().setTempo(90);

    library.renameProject('house', 'Garage');
    library.closeProject('house');
    await jest.advanceTimersByTimeAsync(1000);

    expect(readStoredProject(storage, 'house')).toMatchObject({ name: 'Garage', tempo: 90 });
  });

  it.each(['openProject', 'renameProject', 'duplicateProject'])(
    'does not restore a project that is deleted during %s',
    async (actionName) => {
      library[actionName]('house', 'Garage');
      await jest.advanceTimersByTimeAsync(50);

      library.deleteProject('house');
      await jest.advanceTimersByTimeAsync(10_000);

      expect(library.getState()).toMatchObject({
        summaries: [{ name: 'Techno' }],
        openProjectStores: null,
      });
    },
  );
});
