import type { ReactNode } from 'react';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { SelectionBadge } from '@/components/SelectionBadge';
import { Touchable } from '@/components/Touchable';

const REMOVE_ACTION = { name: 'remove', label: 'Remove from Shelf' };

interface ShelfCellProps {
  assetRef: string;
  label: string;
  size: number;
  /** From 1; 0 when not selected. */
  selectionNumber: number;
  onToggle(): void;
  onRemove(): void;
}

export function ShelfCell({
  assetRef,
  label,
  size,
  selectionNumber,
  onToggle,
  onRemove,
}: ShelfCellProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={selectionNumber > 0}
      accessibilityActions={[REMOVE_ACTION]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === REMOVE_ACTION.name) {
          onRemove();
        }
      }}
      onPress={onToggle}
      onLongPress={onRemove}
    >
      <PhotoThumbnail assetRef={assetRef} size={size}>
        {selectionNumber > 0 && <SelectionBadge selectionNumber={selectionNumber} />}
      </PhotoThumbnail>
    </Touchable>
  );
}
