import { createHash } from 'node:crypto';

export function createRandom(seed) {
  let callCount = 0;
  const getFraction = () => createHash('md5').update(`${seed}:${callCount++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    getFraction,
    isTrue: (probability) => getFraction() < probability,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
  };
}
