import { createPhotoFrame, createTextFrame } from '@test/builders';
import { canShowCard } from '@/features/editor/canvas/overlays/missingPhotoCard';

const FREE_SIZE = { width: 400, height: 600 };
const PHOTO = createPhotoFrame({ x: 200, y: 300, width: 400, height: 600 });

it.each([
  { position: 'on the card', y: 240, expected: false },
  { position: 'elsewhere on the photo', y: 60, expected: true },
])('returns $expected when the rotate handle is $position', ({ y, expected }) => {
  const selectedFrame = createTextFrame({ x: 200, y, width: 200, height: 50 });

  expect(canShowCard(PHOTO, selectedFrame, FREE_SIZE)).toBe(expected);
});

it('returns false for a frame smaller than the card', () => {
  expect(canShowCard({ ...PHOTO, height: 100 }, null, FREE_SIZE)).toBe(false);
});
