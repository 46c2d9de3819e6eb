import type { SearchKind } from '@/services/SearchClient';

interface SearchKindSettings {
  /** Names a result that has no title. */
  resultLabel: string;
  fieldLabel: string;
  emptyTitle: string;
  offlineMessage: string;
  suggestions: string[];
  /** In points, including the gap between tiles. */
  preferredCellWidth: number;
  tileAspectRatio: number;
}

export const SEARCH_KINDS: Record<SearchKind, SearchKindSettings> = {
  sticker: {
    resultLabel: 'Sticker',
    fieldLabel: 'Search stickers',
    emptyTitle: 'No stickers found',
    offlineMessage: 'Sticker search needs a connection.',
    suggestions: [
      'Swipe',
      'Tape',
      'Arrow',
      'Paper',
      'Words',
      'Summer',
      'Love',
      'Travel',
      'Birthday',
      'Wedding',
      'Coffee',
      'Flowers',
    ],
    preferredCellWidth: 84,
    tileAspectRatio: 1,
  },
  background: {
    resultLabel: 'Background',
    fieldLabel: 'Search backgrounds',
    emptyTitle: 'No backgrounds found',
    offlineMessage: 'Background search needs a connection.',
    suggestions: [
      'Paper',
      'Gradient',
      'Pattern',
      'Beige',
      'Pink',
      'Sunset',
      'Grid',
      'Nature',
      'Dark',
    ],
    preferredCellWidth: 116,
    tileAspectRatio: 1.5,
  },
};
