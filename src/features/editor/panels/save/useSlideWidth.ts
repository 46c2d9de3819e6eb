import { type FormatId, getSlideHeight } from '@/document/formats';
import { useEditorMetrics } from '@/features/editor/useEditorMetrics';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const GUTTER = 16;
const GAP = 8;
const MAX_WHOLE_COLUMN_COUNT = 4;
/** A partly visible slide shows that the row scrolls. */
const SCROLLING_COLUMN_COUNT = 4.3;
const MAX_WINDOW_HEIGHT_SHARE = 0.2;

/** Returns the thumbnail width at which `slideCount` slides fill a row of the Save sheet. */
export function useSlideWidth(format: FormatId, slideCount: number): number {
  const { panel } = useEditorMetrics();
  const { height } = useWindowLayout();
  const columnCount = slideCount > MAX_WHOLE_COLUMN_COUNT ? SCROLLING_COLUMN_COUNT : slideCount;
  const columnWidth = (panel.width - 2 * GUTTER + GAP) / columnCount - GAP - 1;
  const maxWidth = (height * MAX_WINDOW_HEIGHT_SHARE) / getSlideHeight(format);
  return Math.floor(Math.min(columnWidth, Math.max(maxWidth, 44)));
}
