import type { SceneDocument } from '@/rendering/sceneTypes';
import { hasEnlargedPhoto, isSlideEmpty } from '@/rendering/slideQuality';
import { getErrorCode } from '@/services/ServiceError';
import type { SaveState } from '@/systems/saveSession';
import { UnreadableAssetError } from '@/systems/slideRenderer';
import { formatList } from '@/utils/formatList';

/** Returns "slide 3", "slides 1, 2 and 4" or, for a long consecutive run, "slides 1–8". */
function formatSlides(slideIndexes: number[]): string {
  const numbers = slideIndexes.map((index) => index + 1);
  const isLongRun = numbers.length > 3 && numbers.at(-1) === numbers[0] + numbers.length - 1;
  const list = isLongRun ? `${numbers[0]}–${numbers.at(-1)}` : formatList(numbers);
  return `${numbers.length === 1 ? 'slide' : 'slides'} ${list}`;
}

export function describeSavedSlides(savedIndexes: number[]): string {
  return savedIndexes.length === 0
    ? 'Nothing was saved.'
    : `Frieze saved ${formatSlides(savedIndexes)}.`;
}

function describeUnreadableAsset({ code, slideIndexes }: UnreadableAssetError): string {
  const slides = formatSlides(slideIndexes);
  if (code === 'cloud-only') {
    return `A photo on ${slides} is only in iCloud. Connect to the internet and try again.`;
  }
  const problem = code === 'not-found' ? 'is missing' : 'can’t be opened';
  return `A photo on ${slides} ${problem}. Replace it, or uncheck ${slideIndexes.length === 1 ? 'that slide' : 'those slides'}.`;
}

function describeError({ error, attemptedIndexes, savedIndexes }: SaveState): string {
  const code = getErrorCode(error);
  if (code === 'access-denied') {
    return 'Frieze needs access to your photos.';
  }
  if (error instanceof UnreadableAssetError) {
    return describeUnreadableAsset(error);
  }
  const unsavedIndexes = attemptedIndexes.filter((index) => !savedIndexes.includes(index));
  const slide = formatSlides(unsavedIndexes.slice(0, 1));
  return code === 'storage-full'
    ? `There isn’t enough space to save ${slide}. Free some up and try again.`
    : `Frieze couldn’t save ${slide}.`;
}

export function describeFailure(state: SaveState): string {
  return `${describeError(state)} ${describeSavedSlides(state.savedIndexes)}`;
}

/** Returns what the user may want to fix before saving `slideIndexes`. */
export function getQualityNotes(document: SceneDocument, slideIndexes: number[]): string[] {
  const emptyIndexes = slideIndexes.filter((index) => isSlideEmpty(document, index));
  const enlargedIndexes = slideIndexes.filter((index) => hasEnlargedPhoto(document, index));
  const notes: string[] = [];
  if (emptyIndexes.length > 0) {
    notes.push(`There’s nothing on ${formatSlides(emptyIndexes)} yet.`);
  }
  if (enlargedIndexes.length > 0) {
    notes.push(`An enlarged photo may look soft on ${formatSlides(enlargedIndexes)}.`);
  }
  return notes;
}
