import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { SelectionBadge } from '@/components/SelectionBadge';
import { Touchable } from '@/components/Touchable';
import type { PhotoCellProps } from '@/features/picker/library/photoCell';
import type { PhotoSelection } from '@/systems/photoSelection';

interface SelectableCellProps extends PhotoCellProps {
  selection: PhotoSelection;
}

/** It re-renders only when its own selection number changes. */
export function SelectableCell({
  assetRef,
  size,
  label,
  testID,
  selection,
}: SelectableCellProps): ReactNode {
  const selectionNumber = useValue(() => selection.assetRefs$.get().indexOf(assetRef) + 1);
  const isSelected = selectionNumber > 0;
  return (
    <Touchable
      testID={testID}
      role="checkbox"
      aria-label={isSelected ? `${label}, number ${selectionNumber}` : label}
      aria-checked={isSelected}
      onPress={() => selection.togglePhoto(assetRef)}
    >
      <PhotoThumbnail assetRef={assetRef} size={size}>
        {isSelected && <SelectionBadge selectionNumber={selectionNumber} />}
      </PhotoThumbnail>
    </Touchable>
  );
}
