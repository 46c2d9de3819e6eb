import { convertBoxesToCanvas } from '@/document/faces';
import type { Rect } from '@/document/geometry';
import { findCropCenter, type SubjectGeometry } from '@/document/subjectCrop';
import { getCellBounds } from '@/layout/rects';
import type { Cell } from '@/layout/Template';

/** A cell with the positions, on the canvas, of what its automatic crop shows. */
export interface MeasuredCell {
  cell: Cell;
  bounds: Rect;
  faces: Rect[];
  subject: Rect | null;
}

/** Names each field, because spreading a whole frame would take most of the search's time. */
function getSubjectGeometry({ photo: { frame }, rect, rotation = 0 }: Cell): SubjectGeometry {
  return {
    x: rect.x + rect.width / 2,
    y: rect.y + rect.height / 2,
    width: rect.width,
    height: rect.height,
    rotation,
    cropX: 0.5,
    cropY: 0.5,
    cropScale: 1,
    mirrored: frame.mirrored,
    sourceWidth: frame.sourceWidth,
    sourceHeight: frame.sourceHeight,
    subjectBox: frame.subjectBox,
    borderWidth: frame.borderWidth,
    borderStyle: frame.borderStyle,
    cornerRadius: frame.cornerRadius,
  };
}

export function measureCell(cell: Cell): MeasuredCell {
  const { frame, faceRegions, faceBounds } = cell.photo;
  const bounds = getCellBounds(cell);
  const subjectBox = frame.subjectBox ?? faceBounds;
  if (!subjectBox) {
    return { cell, bounds, faces: [], subject: null };
  }
  const geometry = getSubjectGeometry(cell);
  const center = findCropCenter(geometry, faceRegions);
  geometry.cropX = center.x;
  geometry.cropY = center.y;
  const rects = convertBoxesToCanvas(geometry, [subjectBox].concat(faceRegions.paddedFaces));
  return { cell, bounds, faces: rects.slice(1), subject: rects[0] };
}
