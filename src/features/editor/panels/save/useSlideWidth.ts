import { type FormatId, getSlideHeight } from '@/document/formats';
import { usePanelContentWidth } from '@/features/editor/panels/Panel';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const GAP = 12;
const MIN_WIDTH = 44;
const MAX_WHOLE_COLUMN_COUNT = 4;
/** A partly visible slide shows that the row scrolls. */
const SCROLLING_COLUMN_COUNT = 4.5;

/** Returns the thumbnail width at which `slideCount` slides fill a row of the Save sheet. */
export function useSlideWidth(
  format: FormatId,
  slideCount: number,
  maxWindowHeightFraction: number
): number {
  const rowWidth = usePanelContentWidth();
  const { height } = useWindowLayout();
  const columnCount = slideCount > MAX_WHOLE_COLUMN_COUNT ? SCROLLING_COLUMN_COUNT : slideCount;
  const columnWidth = (rowWidth + GAP) / columnCount - GAP;
  const maxWidth = (height * maxWindowHeightFraction) / getSlideHeight(format);
  return Math.floor(Math.min(columnWidth, Math.max(maxWidth, MIN_WIDTH)));
}
