import { buildProject } from '@/dev/fixtures/buildProject';
import { storeInitialState } from '@/dev/fixtures/initialState';
import {
  createLibrary,
  createStorage,
  delayReads,
  flushPromises,
  launchLibrary,
  readStoredProject,
} from '@/test/library';

import { getProjectKey, PROJECT_INDEX_KEY } from './projectRepository';

jest.useFakeTimers({ now: new Date('2027-02-01T00:00:00Z') });
afterEach(() => jest.clearAllTimers());

const OLDER = { id: 'older', name: 'Older', updatedAt: '2027-01-01T00:00:00.000Z' };
const NEWER = { id: 'newer', name: 'Newer', updatedAt: '2027-01-02T00:00:00.000Z' };

async function createIndexedStorage(...projectSpecs) {
  const storage = createStorage(...projectSpecs);
  await launchLibrary(storage);
  return storage;
}

describe('the index', () => {
  it('lists the latest edit first and damaged projects last', async () => {
    const storage = createStorage({ id: 'broken', name: 'Broken', tempo: 0 }, OLDER, NEWER);

    const library = await launchLibrary(storage);

    expect(library.listNames()).toEqual(['Newer', 'Older', 'Broken']);
  });

  it('opens the list without reading a document', async () => {
    const storage = await createIndexedStorage(OLDER, NEWER);
    const getItem = jest.spyOn(storage, 'getItem');

    await createLibrary(storage).loadLibrary();

    expect(getItem.mock.calls).toEqual([['project-index']]);
  });

  it('is not written at launch when it is current', async () => {
    const storage = await createIndexedStorage(OLDER, NEWER);
    const setItem = jest.spyOn(storage, 'setItem');

    await launchLibrary(storage);

    expect(setItem).not.toHaveBeenCalled();
  });

  it('gains a document that it lacks', async () => {
    const storage = await createIndexedStorage(OLDER);
    storeInitialState(storage, { projects: [buildProject(NEWER)] });

    expect((await launchLibrary(storage)).listNames()).toEqual(['Newer', 'Older']);
  });

  it('drops an entry that has no document', async () => {
    const storage = await createIndexedStorage(OLDER, NEWER);
    storage.values.delete(getProjectKey('newer'));

    expect((await launchLibrary(storage)).listNames()).toEqual(['Older']);
  });

  it.each(['', '[{"id":', 'null', '{}', '[{"id":"older"}]'])(
    'is rebuilt from the documents when it holds %p',
    async (json) => {
      const storage = createStorage(OLDER, NEWER);
      storage.values.set(PROJECT_INDEX_KEY, json);

      expect((await launchLibrary(storage)).listNames()).toEqual(['Newer', 'Older']);
    },
  );

  it('corrects a stale entry when its project opens', async () => {
    const storage = await createIndexedStorage(OLDER);
    storeInitialState(storage, { projects: [buildProject({ ...OLDER, name: 'Renamed' })] });
    const library = await launchLibrary(storage);

    await library.openProject('older');

    expect(library.listNames()).toEqual(['Renamed']);
  });

  it.each([50, 150, 250])('keeps a project created %i ms into a slow load', async (timeMs) => {
    const storage = createStorage(OLDER);
    delayReads(storage, 100);
    const library = createLibrary(storage);
    library.loadLibrary();
    await jest.advanceTimersByTimeAsync(timeMs);

    library.createProject();
    await jest.advanceTimersByTimeAsync(1000);

    expect(library.listNames()).toEqual(['New Project', 'Older']);
  });
});

describe.each([
  { fault: 'damaged', json: '{"version":1,"name":"Old', detail: 'damaged' },
  { fault: 'newerVersion', json: '{"version":2,"name":"Older"}', detail: 'newer version' },
])('a document with the fault $fault', ({ fault, json, detail }) => {
  async function launchWithFault() {
    const storage = await createIndexedStorage(OLDER);
    storage.values.set(getProjectKey('older'), json);
    return { storage, library: await launchLibrary(storage) };
  }

  it('does not open', async () => {
    const { library } = await launchWithFault();

    expect(await library.openProject('older')).toBe(false);
  });

  it('is explained in a toast', async () => {
    const { library } = await launchWithFault();

    await library.openProject('older');

    expect(library.getToast().detail).toContain(detail);
  });

  it('stays flagged under its name after a relaunch', async () => {
    const { storage, library } = await launchWithFault();
    await library.openProject('older');
    await flushPromises();

    const { summaries } = (await launchLibrary(storage)).getState();

    expect(summaries).toEqual([{ id: 'older', name: 'Older', fault }]);
  });

  it('is never overwritten', async () => {
    const { storage, library } = await launchWithFault();

    await library.renameProject('older', 'Renamed');
    await library.openProject('older');
    library.closeProject('older');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(storage.values.get(getProjectKey('older'))).toBe(json);
  });

  it('can be deleted', async () => {
    const { storage, library } = await launchWithFault();

    library.deleteProject('older');
    await flushPromises();

    expect(readStoredProject(storage, 'older')).toBeNull();
  });
});

it('names a damaged document that the index never listed', async () => {
  const storage = createStorage();
  storage.values.set(getProjectKey('broken'), '{');

  expect((await launchLibrary(storage)).listNames()).toEqual(['Unknown project']);
});

it('clears the flag of a project whose read failed only once', async () => {
  const storage = createStorage(OLDER);
  const library = await launchLibrary(storage);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
  await library.openProject('older');

  await library.openProject('older');

  expect(library.getState().summaries).toMatchObject([{ id: 'older', fault: null }]);
});

it('never overwrites a project whose id another document repeats', async () => {
  const storage = createStorage(OLDER);
  storage.values.set(getProjectKey('copy'), storage.values.get(getProjectKey('older')));
  const library = await launchLibrary(storage);

  await library.renameProject('copy', 'Copy');
  await flushPromises();

  expect(readStoredProject(storage, 'older').name).toBe('Older');
});
