import { getCanvasSize } from '@/document/canvas';
import { deleteFrame, updateFrame } from '@/document/frameEdits';
import {
  keepFrameReachable,
  scaleFrameWithinLimits,
  translateFrame,
} from '@/document/frameTransforms';
import type { Frame, Project } from '@/document/schema';
import { normalizeAngle } from '@/document/snapping';

/** In slide widths. */
const MOVE_STEP = 0.05;
const SCALE_STEP = 1.1;
const ANGLE_STEP = 15;

type FrameEdit = (project: Project, frame: Frame) => Project;

interface FrameAction {
  /** iOS speaks an action's name and Android its label, so one text serves as both. */
  label: string;
  edit: FrameEdit;
}

function createTransformEdit(transform: (frame: Frame) => Frame): FrameEdit {
  return (project, frame) =>
    updateFrame(project, keepFrameReachable(transform(frame), getCanvasSize(project)));
}

function createMoveEdit(x: number, y: number): FrameEdit {
  return createTransformEdit((frame) => translateFrame(frame, { x, y }));
}

function createScaleEdit(scale: number): FrameEdit {
  return createTransformEdit((frame) => scaleFrameWithinLimits(frame, scale));
}

function createRotateEdit(degrees: number): FrameEdit {
  return createTransformEdit((frame) => ({
    ...frame,
    rotation: normalizeAngle(frame.rotation + degrees),
  }));
}

/** The screen-reader equivalents of the canvas gestures. */
export const FRAME_ACTIONS: FrameAction[] = [
  { label: 'Move left', edit: createMoveEdit(-MOVE_STEP, 0) },
  { label: 'Move right', edit: createMoveEdit(MOVE_STEP, 0) },
  { label: 'Move up', edit: createMoveEdit(0, -MOVE_STEP) },
  { label: 'Move down', edit: createMoveEdit(0, MOVE_STEP) },
  { label: 'Make larger', edit: createScaleEdit(SCALE_STEP) },
  { label: 'Make smaller', edit: createScaleEdit(1 / SCALE_STEP) },
  { label: 'Rotate left', edit: createRotateEdit(-ANGLE_STEP) },
  { label: 'Rotate right', edit: createRotateEdit(ANGLE_STEP) },
  { label: 'Delete', edit: deleteFrame },
];
