import type { StickerEntry } from '../catalogTypes';
import { getArrowEntries } from './arrows';
import { getBadgeEntries } from './badges';
import { getBotanicalEntries } from './botanicals';
import { getDoodleEntries } from './doodles';
import { loadEmojiEntries } from './emoji';
import { getLabelEntries } from './labels';
import { getLetteringEntries } from './lettering';
import { getPenMarkEntries } from './penMarks';
import { getShapeEntries } from './shapes';
import { getStationeryEntries } from './stationery';
import { getTapeEntries } from './tapes';
import { getTornPaperEntries } from './tornPaper';

export async function loadStickerEntries(): Promise<StickerEntry[]> {
  return [
    ...getLabelEntries(),
    ...getTapeEntries(),
    ...getArrowEntries(),
    ...getTornPaperEntries(),
    ...getLetteringEntries(),
    ...getPenMarkEntries(),
    ...getBadgeEntries(),
    ...getBotanicalEntries(),
    ...getStationeryEntries(),
    ...(await loadEmojiEntries()),
    ...getDoodleEntries(),
    ...getShapeEntries(),
  ];
}
