import type { TransformResult } from '@/document/frameTransforms';
import { EPSILON } from '@/document/geometry';
import { type Guide, ROTATION_STEP } from '@/document/snapping';
import type { Operation } from '@/features/editor/canvas/gestures/operations';
import type { TouchSession } from '@/features/editor/canvas/gestures/touchSession';

/** What the overlays show while a gesture edits a frame. */
export interface GestureFeedback {
  kind: Operation['kind'];
  guides: Guide[];
  /** In degrees; null unless the frame is being rotated. */
  angle: number | null;
}

export function getGestureFeedback(
  { operation, startFrame }: TouchSession,
  { frame, guides }: TransformResult
): GestureFeedback {
  'worklet';
  const isRotating = operation.kind === 'rotate' || frame.rotation !== startFrame?.rotation;
  return { kind: operation.kind, guides, angle: isRotating ? frame.rotation : null };
}

/** Whether the frame has just reached a guide or a rotation step. */
export function hasNewSnap(previous: GestureFeedback | null, next: GestureFeedback): boolean {
  'worklet';
  if (!previous) {
    return false;
  }
  if (next.angle !== null) {
    return next.angle !== previous.angle && next.angle % ROTATION_STEP === 0;
  }
  return next.guides.some(({ axis, position }) =>
    previous.guides.every(
      (guide) => guide.axis !== axis || Math.abs(guide.position - position) > EPSILON
    )
  );
}
