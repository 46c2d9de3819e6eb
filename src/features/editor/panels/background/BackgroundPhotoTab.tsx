import type { ReactNode } from 'react';
import { SliderRow } from '@/components/SliderRow';
import type { Background, PhotoSource } from '@/document/schema';
import { PhotoChooser } from '@/features/editor/panels/photo/PhotoChooser';

interface BackgroundPhotoTabProps {
  background: Background;
  onPreview(background: Background): void;
  onCommit(background: Background): void;
}

export function BackgroundPhotoTab({
  background,
  onPreview,
  onCommit,
}: BackgroundPhotoTabProps): ReactNode {
  function choosePhoto({ assetRef, sourceWidth, sourceHeight }: PhotoSource): void {
    const blur = background.type === 'photo' ? background.blur : 0;
    onCommit({ type: 'photo', value: assetRef, sourceWidth, sourceHeight, blur });
  }

  return (
    <>
      <PhotoChooser onChoose={choosePhoto} />
      {background.type === 'photo' && (
        <SliderRow
          label="Blur"
          value={background.blur}
          minimum={0}
          maximum={100}
          onPreview={(blur) => onPreview({ ...background, blur })}
          onCommit={(blur) => onCommit({ ...background, blur })}
        />
      )}
    </>
  );
}
