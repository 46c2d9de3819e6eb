import seedrandom from 'seedrandom';
import { mapRange } from './svg';

const SAMPLE_COUNT = 512;

/**
 * Returns fractal noise of roughly -1..1 whose largest features are 1 apart. Equal seeds give equal
 * noise, so that every server renders the same image.
 */
export function createNoise(seed: string, octaveCount: number): (position: number) => number {
  const getRandom = seedrandom(seed);
  const samples = mapRange(SAMPLE_COUNT, () => getRandom() * 2 - 1);

  function interpolateSamples(position: number): number {
    const index = Math.floor(position);
    const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
    const [start, end] = [samples[index % SAMPLE_COUNT], samples[(index + 1) % SAMPLE_COUNT]];
    return start + (end - start) * weight;
  }

  return (position) =>
    mapRange(
      octaveCount,
      (octave) => interpolateSamples(position * 2.3 ** octave + octave * 61.7) * 0.5 ** octave
    ).reduce((sum, value) => sum + value);
}
