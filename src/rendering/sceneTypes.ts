import type { SharedValue } from 'react-native-reanimated';
import type { Frame, PhotoFrame, Project } from '@/document/schema';

/** The part of a project that the scene draws. */
export type SceneDocument = Pick<Project, 'format' | 'slideCount' | 'background' | 'frames'>;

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
