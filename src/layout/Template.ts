import type { Rect } from '@/document/geometry';
import type { InkId } from '@/document/inks';
import type { FrameStyle } from '@/document/photoFrame';
import type { LayoutPhoto } from '@/layout/layoutPhoto';

/** The input of a template. Lengths are in slide widths. */
export interface LayoutContext {
  photos: LayoutPhoto[];
  slideCount: number;
  slideHeight: number;
  spacing: number;
  margin: number;
  /** 0 selects the arrangement of least cost; other values select variations. */
  seed: number;
}

/** The position that a template gives one photo. */
export interface Cell {
  photo: LayoutPhoto;
  /** Before rotation. */
  rect: Rect;
  /** Degrees clockwise. */
  rotation?: number;
  /** A full-bleed cell takes no spacing, margin or frame style. */
  isFullBleed?: boolean;
}

/** Inclusive. It is empty when `maximum` is below `minimum`. */
export interface SlideCountRange {
  minimum: number;
  maximum: number;
}

export interface Template {
  /** Stored in projects: never rename one. */
  id: string;
  label: string;
  /** `blur` is a blurred copy of the first photo. */
  background: InkId | 'blur';
  /** Defaults, in pt. */
  spacing: number;
  margin: number;
  /** Whether the margin surrounds each slide or the whole canvas. */
  marginScope: 'slide' | 'canvas';
  frameStyle?: Partial<FrameStyle>;
  /** Sets the slide count at which it is offered when it does not support the current one. */
  idealPhotosPerSlide: number;
  getSlideCountRange(photoCount: number): SlideCountRange;
  arrangePhotos(context: LayoutContext): Cell[];
}
