import { clampFrameHorizontally, getSlideIndexAt } from '@/document/canvas';
import { getSlideHeight, SLIDE_WIDTH_PT } from '@/document/formats';
import { EPSILON, getFrameBounds } from '@/document/geometry';
import type { Background, Frame, PhotoFrame, Project } from '@/document/schema';
import { reduceBorderToClearFaces } from '@/layout/faceFit';
import { getFrameStyle } from '@/layout/frameStyle';
import { createLayoutCell, positionInCell } from '@/layout/layoutCell';
import { createLayoutPhoto } from '@/layout/layoutPhoto';
import { refineCell } from '@/layout/refineCell';
import { getLayoutFrames } from '@/layout/repeatedFrame';
import type { Cell, LayoutContext, Template } from '@/layout/Template';

const BACKGROUND_BLUR = 100;

/** The search uses the template's own spacing and margin, so the user's never change its result. */
function createContext(project: Project, template: Template, slideCount: number): LayoutContext {
  const photos = getLayoutFrames(project).map((frame, index) =>
    createLayoutPhoto({ ...frame, ...getFrameStyle(project, template, frame, false) }, index)
  );
  return {
    photos,
    slideCount,
    slideHeight: getSlideHeight(project.format),
    spacing: template.spacing / SLIDE_WIDTH_PT,
    margin: template.margin / SLIDE_WIDTH_PT,
    seed: project.layoutSeed,
  };
}

function createBackground(kind: Template['background'], frame: PhotoFrame): Background {
  const { assetRef, sourceWidth, sourceHeight } = frame;
  return kind === 'blur'
    ? { type: 'photo', value: assetRef, sourceWidth, sourceHeight, blur: BACKGROUND_BLUR }
    : { type: 'ink', value: kind };
}

/** Moves text or a sticker from a removed slide to the same position on the last one. */
function moveOffRemovedSlides(frame: Frame, project: Project, slideCount: number): Frame {
  const bounds = getFrameBounds(frame);
  if (slideCount >= project.slideCount || bounds.x + bounds.width <= slideCount) {
    return frame;
  }
  const offset = Math.max(getSlideIndexAt(project, frame.x) - (slideCount - 1), 0);
  return clampFrameHorizontally({ ...frame, x: frame.x - offset }, slideCount);
}

/**
 * Lays out the project's photos, at least one, behind its text and stickers. When the project
 * already uses `template`, it keeps its spacing, margin and frame styles.
 */
export function applyTemplate(project: Project, template: Template, slideCount: number): Project {
  const context = createContext(project, template, slideCount);
  const { spacing, margin } = project.templateId === template.id ? project : template;
  const settings = { format: project.format, slideCount, spacing, margin };
  const defaultSettings = { ...settings, spacing: template.spacing, margin: template.margin };

  function createFrame(cell: Cell): PhotoFrame {
    const layoutCell = createLayoutCell(cell, defaultSettings, template.marginScope);
    const style = getFrameStyle(project, template, cell.photo.frame, layoutCell.isFullBleed);
    const frame = { ...cell.photo.frame, ...style, rotation: cell.rotation ?? 0, layoutCell };
    return reduceBorderToClearFaces(positionInCell(frame, settings));
  }

  const arrangedCells = template.arrangePhotos(context);
  const cells = arrangedCells
    .map((cell) => refineCell(cell, context))
    .sort((first, second) => first.photo.index - second.photo.index);
  // A photo that cannot span all slides as arranged lies on a blurred copy of itself that does.
  const spansCanvas = ({ rect }: Cell): boolean => rect.width > slideCount - EPSILON;
  const isNarrowed = spansCanvas(arrangedCells[0]) && !spansCanvas(cells[0]);
  const background = createBackground(
    isNarrowed ? 'blur' : template.background,
    cells[0].photo.frame
  );
  const overlays = project.frames
    .filter((frame) => frame.kind !== 'photo')
    .map((frame) => moveOffRemovedSlides(frame, project, slideCount));
  return {
    ...project,
    ...settings,
    templateId: template.id,
    background: project.isBackgroundManual ? project.background : background,
    frames: [...cells.map(createFrame), ...overlays],
  };
}
