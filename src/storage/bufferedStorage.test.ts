import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { delayReads, delayResult, flushPromises } from '@/test/library';

import { createBufferedStorage } from './bufferedStorage';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function createBuffer(values = {}) {
  const disk = createMemoryStorage(new Map(Object.entries(values)));
  const onWriteError = jest.fn();
  return { disk, onWriteError, storage: createBufferedStorage(disk, onWriteError) };
}

/** Makes each write take effect after `delayMs`. */
function delayWrites(disk, delayMs) {
  const { setItem } = disk;
  disk.setItem = jest.fn((key, value) =>
    delayResult(null, delayMs).then(() => setItem(key, value)),
  );
}

describe('reads', () => {
  it('returns a value that has not reached the disk', async () => {
    const { disk, storage } = createBuffer({ key: 'old' });
    disk.isFailing = true;

    storage.writeValue('key', 'new');
    await storage.flushWrites();

    expect(await storage.readValue('key')).toBe('new');
  });

  it('returns null for a removal that has not reached the disk', async () => {
    const { disk, storage } = createBuffer({ key: 'old' });
    disk.isFailing = true;

    storage.removeValue('key');

    expect(await storage.readValue('key')).toBeNull();
  });

  it('lists the keys with a prefix as the pending writes leave them', async () => {
    const { disk, storage } = createBuffer({ 'a:1': '', 'a:2': '', 'b:1': '' });
    disk.isFailing = true;

    storage.removeValue('a:1');
    storage.writeValue('a:3', '');

    expect((await storage.listKeys('a:')).sort()).toEqual(['a:2', 'a:3']);
  });

  it('omits a key whose removal completes during the listing', async () => {
    const { disk, storage } = createBuffer({ 'a:1': '' });
    delayReads(disk, 100);
    storage.removeValue('a:1');

    const keys = storage.listKeys('a:');
    await jest.advanceTimersByTimeAsync(100);

    expect(await keys).toEqual([]);
  });
});

describe('slow writes', () => {
  it('starts no write while another is in progress', async () => {
    const { disk, storage } = createBuffer();
    delayWrites(disk, 100);
    storage.writeValue('key', 'first');
    await flushPromises();

    storage.writeValue('key', 'second');
    await jest.advanceTimersByTimeAsync(99);

    expect(disk.setItem.mock.calls).toEqual([['key', 'first']]);
  });

  it('writes only the latest of the values that waited', async () => {
    const { disk, storage } = createBuffer();
    delayWrites(disk, 100);
    storage.writeValue('key', 'first');
    await flushPromises();

    storage.writeValue('key', 'second');
    storage.writeValue('key', 'third');
    await jest.advanceTimersByTimeAsync(1000);

    expect(disk.setItem.mock.calls.map(([, value]) => value)).toEqual(['first', 'third']);
  });

  it('applies a removal after the write in progress', async () => {
    const { disk, storage } = createBuffer();
    delayWrites(disk, 100);
    storage.writeValue('key', 'value');
    await flushPromises();

    storage.removeValue('key');
    await jest.advanceTimersByTimeAsync(1000);

    expect(disk.values.has('key')).toBe(false);
  });
});

describe('failed writes', () => {
  it('retries without a further write', async () => {
    const { disk, storage } = createBuffer();
    disk.isFailing = true;
    storage.writeValue('key', 'value');
    await flushPromises();

    disk.isFailing = false;
    await jest.advanceTimersByTimeAsync(5000);

    expect(disk.values.get('key')).toBe('value');
  });

  it('retries on the next write to any key', async () => {
    const { disk, storage } = createBuffer();
    disk.isFailing = true;
    storage.writeValue('key', 'value');
    await flushPromises();

    disk.isFailing = false;
    storage.writeValue('other', '');
    await flushPromises();

    expect(disk.values.get('key')).toBe('value');
  });

  it('never retries a value that a later write replaced', async () => {
    const { disk, storage } = createBuffer();
    disk.isFailing = true;
    storage.writeValue('key', 'old');
    await flushPromises();

    disk.isFailing = false;
    storage.writeValue('key', 'new');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(disk.values.get('key')).toBe('new');
  });

  it('writes the other keys after a failure', async () => {
    const { disk, storage } = createBuffer();
    jest.spyOn(disk, 'setItem').mockRejectedValueOnce(new Error('value is too large'));

    storage.writeValue('large', '');
    storage.writeValue('small', '');
    await flushPromises();

    expect(disk.values.has('small')).toBe(true);
  });

  it('reports one error however many retries fail', async () => {
    const { disk, storage, onWriteError } = createBuffer();
    disk.isFailing = true;

    storage.writeValue('key', 'value');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(onWriteError).toHaveBeenCalledTimes(1);
  });

  it('reports the failure of a later write again', async () => {
    const { disk, storage, onWriteError } = createBuffer();
    disk.isFailing = true;
    storage.writeValue('key', 'first');
    await flushPromises();

    storage.writeValue('key', 'second');
    await flushPromises();

    expect(onWriteError).toHaveBeenCalledTimes(2);
  });

  it('makes one attempt for a burst of writes', async () => {
    const { disk, storage } = createBuffer();
    disk.isFailing = true;
    delayWrites(disk, 100);

    storage.writeValue('key', 'first');
    storage.writeValue('key', 'second');
    storage.writeValue('key', 'third');
    await jest.advanceTimersByTimeAsync(1000);

    expect(disk.setItem).toHaveBeenCalledTimes(1);
  });

  it('leaves no timer once every write has succeeded', async () => {
    const { disk, storage } = createBuffer();
    disk.isFailing = true;
    storage.writeValue('key', 'value');
    await storage.flushWrites();

    disk.isFailing = false;
    await storage.flushWrites();

    expect(jest.getTimerCount()).toBe(0);
  });
});
