import type { ReactNode } from 'react';
import { SliderRow } from '@/components/SliderRow';
import { setCropScale } from '@/document/cropGesture';
import { updateFrame } from '@/document/frameEdits';
import { MAX_CROP_SCALE } from '@/document/limits';
import type { PhotoFrame } from '@/document/schema';
import { useEditor } from '@/features/editor/useEditor';

const STEP_COUNT = 100;

/** Each step zooms by the same factor. */
function convertToScale(step: number): number {
  return MAX_CROP_SCALE ** (step / STEP_COUNT);
}

/** Zooms a crop without a pinch: with one hand, a mouse or a screen reader. */
export function CropZoomSlider({ frame }: { frame: PhotoFrame }): ReactNode {
  const { previewEdit } = useEditor();

  function previewStep(step: number): void {
    previewEdit((project) => updateFrame(project, setCropScale(frame, convertToScale(step))));
  }

  return (
    <SliderRow
      label="Zoom"
      value={Math.round((STEP_COUNT * Math.log(frame.cropScale)) / Math.log(MAX_CROP_SCALE))}
      minimum={0}
      maximum={STEP_COUNT}
      formatValue={(step) => `${convertToScale(step).toFixed(1)}×`}
      onPreview={previewStep}
      onCommit={previewStep}
    />
  );
}
