const UINT32_RANGE = 2 ** 32;

/** Derives an independent 32-bit seed from `seed` and the low 32 bits of the integer `key`. */
export function deriveSeed(seed: number, key: number): number {
  // A golden-ratio increment followed by MurmurHash3's 32-bit finalizer.
  let hash = seed + Math.imul(key + 1, 0x9e3779b9);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Derives the seed of one track, so that its decisions do not depend on the other tracks. */
export function deriveTrackSeed(seed: number, trackId: string): number {
  let key = 0;
  for (let index = 0; index < trackId.length; index++) {
    key = ((key << 5) - key + trackId.charCodeAt(index)) | 0;
  }
  return deriveSeed(seed, key);
}

/** Returns a uniformly distributed number in [0, 1) that depends only on `seed` and `key`. */
export function getRandomFraction(seed: number, key: number): number {
  return deriveSeed(seed, key) / UINT32_RANGE;
}

/** Returns a uniformly distributed integer in the inclusive range from `min` to `max`. */
export function getRandomInteger(seed: number, key: number, min: number, max: number): number {
  return min + (deriveSeed(seed, key) % (max - min + 1));
}
