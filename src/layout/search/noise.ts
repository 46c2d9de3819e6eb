/** Hashes integer `keys` to a value in 0..1, with the finalizer of MurmurHash3. */
export function getNoise(...keys: number[]): number {
  let hash = 1;
  for (const key of keys) {
    hash += key;
    hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}
