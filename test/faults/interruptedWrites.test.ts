import { createStorage, flushPromises, launchLibrary } from '@/test/library';

import { createFaultyStorage } from './faultyStorage';

jest.useFakeTimers({ now: new Date('2027-02-01T00:00:00Z') });

/** Each action writes the document, then the index. */
const ACTIONS = {
  create: (library) => library.createProject(),
  duplicate: (library) => library.duplicateProject('house'),
  rename: (library) => library.renameProject('house', 'Garage'),
  delete: (library) => library.deleteProject('house'),
};

async function relaunchAfterWrites(actionName, writeCount) {
  const disk = createStorage({ id: 'house', name: 'House' });
  const storage = createFaultyStorage(disk.values);
  const library = await launchLibrary(storage);
  storage.remainingWriteCount = writeCount;
  await ACTIONS[actionName](library);
  await flushPromises();
  jest.clearAllTimers();
  return launchLibrary(disk);
}

/** Opens every listed project and returns its name. */
async function listOpenedNames(library) {
  const names = [];
  for (const { id } of library.getState().summaries) {
    names.push((await library.openProject(id)) && library.getOpenProject().name);
  }
  return names;
}

it.each([
  ['create', 0, ['House']],
  ['create', 1, ['New Project', 'House']],
  ['duplicate', 0, ['House']],
  ['duplicate', 1, ['House (2)', 'House']],
  ['rename', 0, ['House']],
  ['rename', 1, ['Garage']],
  ['delete', 0, ['House']],
  ['delete', 1, []],
])(
  'a restart that interrupts %s after %i writes opens %j',
  async (actionName, writeCount, names) => {
    const library = await relaunchAfterWrites(actionName, writeCount);

    expect(await listOpenedNames(library)).toEqual(names);
  },
);
