import { createTile, type Direction, joinTilings, type Tiling } from '@/layout/blocks/tiling';
import type { LayoutPhoto } from '@/layout/layoutPhoto';
import { createRange } from '@/utils/createRange';

/** Four photos have 22 tilings; five have 90. */
const MAX_EXHAUSTIVE_COUNT = 4;
const MAX_LINE_COUNT = 6;
const DIRECTIONS: Direction[] = ['row', 'column'];

function listAllTilings(tiles: Tiling[]): Tiling[] {
  if (tiles.length === 1) {
    return tiles;
  }
  const tilings: Tiling[] = [];
  for (let splitIndex = 1; splitIndex < tiles.length; splitIndex += 1) {
    const secondTilings = listAllTilings(tiles.slice(splitIndex));
    for (const first of listAllTilings(tiles.slice(0, splitIndex))) {
      // A row that starts with a row equals one from an earlier split, and so does such a column.
      for (const direction of DIRECTIONS.filter((other) => other !== first.direction)) {
        tilings.push(...secondTilings.map((second) => joinTilings(direction, first, second)));
      }
    }
  }
  return tilings;
}

function joinAllTilings(direction: Direction, tilings: Tiling[]): Tiling {
  return tilings.reduce((first, second) => joinTilings(direction, first, second));
}

/** Returns `lineCount` lines of nearly equal tile counts, joined in `direction`. */
function createGrid(tiles: Tiling[], lineCount: number, direction: Direction): Tiling {
  const getStartIndex = (lineIndex: number): number =>
    Math.round((lineIndex * tiles.length) / lineCount);
  const lines = createRange(lineCount)
    .map((lineIndex) => tiles.slice(getStartIndex(lineIndex), getStartIndex(lineIndex + 1)))
    .map((line) => joinAllTilings(direction === 'row' ? 'column' : 'row', line));
  return joinAllTilings(direction, lines);
}

function listGrids(tiles: Tiling[]): Tiling[] {
  const [firstTile, ...otherTiles] = tiles;
  return createRange(Math.min(otherTiles.length, MAX_LINE_COUNT) - 1).flatMap((index) => [
    createGrid(tiles, index + 2, 'column'),
    createGrid(tiles, index + 2, 'row'),
    joinTilings('column', firstTile, createGrid(otherTiles, index + 1, 'column')),
  ]);
}

/** Returns tilings that hold `photos` in reading order, each photo at its own aspect. */
export function listTilings(photos: LayoutPhoto[]): Tiling[] {
  const tiles = photos.map((photo) => createTile(photo));
  return photos.length <= MAX_EXHAUSTIVE_COUNT ? listAllTilings(tiles) : listGrids(tiles);
}
