import type { SkImage } from '@shopify/react-native-skia';
import type { SharedValue } from 'react-native-reanimated';
import type { Rect, Size } from '@/document/geometry';
import type { Frame, PhotoFrame, Project } from '@/document/schema';
import type { SceneFonts } from '@/rendering/text/SceneFonts';
import type { ServiceErrorCode } from '@/services/ServiceError';

/** The part of a project that the scene draws. */
export type SceneDocument = Pick<Project, 'format' | 'slideCount' | 'background' | 'frames'>;

/** Both indexes are inclusive. */
export interface SlideRange {
  startIndex: number;
  endIndex: number;
}

/** The frame with this id is drawn from `frame`, which gestures write on the UI thread. */
export interface LiveFrame {
  id: string;
  frame: SharedValue<Frame>;
}

export interface LiveAdjustment {
  /** Null adjusts every photo. */
  frameId: string | null;
  values: Partial<Pick<PhotoFrame, 'filterIntensity' | 'warmth'>>;
}

/** The pixels inside `clipRect` once the upright image is scaled to `scaledSize`. All are integers. */
export interface ImageRegion {
  assetRef: string;
  sourceSize: Size;
  scaledSize: Size;
  clipRect: Rect;
}

export interface Bitmap {
  image: SkImage;
  region: ImageRegion;
  sampling: 'linear' | 'cubic';
}

export interface SceneBitmaps {
  /** By layer id. On screen, the first is the whole image and a second is a sharper part of it. */
  bitmaps: ReadonlyMap<string, readonly Bitmap[]>;
  /** By asset reference. */
  assetErrors: ReadonlyMap<string, ServiceErrorCode>;
}

export interface SceneResources extends SceneBitmaps {
  /** Text is not drawn while this is null. */
  fonts: SceneFonts | null;
}
