import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { OptionRow } from '@/components/OptionRow';
import { SliderRow } from '@/components/SliderRow';
import { setPhotoAppearance } from '@/document/appearanceEdits';
import { MAX_WARMTH } from '@/document/limits';
import { FILTER_IDS, type FilterId, type PhotoFrame } from '@/document/schema';
import { FilterOption } from '@/features/editor/panels/adjust/FilterOption';
import { useEditor } from '@/features/editor/useEditor';
import type { LiveAdjustment } from '@/rendering/sceneTypes';
import { playSelectionHaptic } from '@/utils/haptics';

const FILTER_OPTIONS = [null, ...FILTER_IDS];

interface AdjustControlsProps {
  /** Supplies the previews and the displayed values. */
  photo: PhotoFrame;
  /** The photo that the controls change; null changes every photo. */
  frameId: string | null;
}

function formatSignedValue(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

export function AdjustControls({ photo, frameId }: AdjustControlsProps): ReactNode {
  const { applyEdit, liveAdjustment, project$ } = useEditor();

  useEffect(() => {
    const unsubscribe = project$.onChange(() => liveAdjustment.set(null));
    return () => {
      unsubscribe();
      liveAdjustment.set(null);
    };
  }, [liveAdjustment, project$]);

  function previewValues(values: LiveAdjustment['values']): void {
    liveAdjustment.set({ frameId, values });
  }

  function commitValues(values: LiveAdjustment['values']): void {
    applyEdit((project) => setPhotoAppearance(project, frameId, values));
    // The override stays until the next edit. Without it, the scene would show the old value
    // until React has rendered the new one.
    previewValues(values);
  }

  function selectFilter(filterId: FilterId | null): void {
    playSelectionHaptic();
    const values = { filterId, filterIntensity: photo.filterIntensity };
    applyEdit((project) => setPhotoAppearance(project, frameId, values));
  }

  return (
    <>
      <OptionRow
        label="Filter"
        selectedIndex={FILTER_OPTIONS.indexOf(photo.filterId)}
        optionCount={FILTER_OPTIONS.length}
      >
        {FILTER_OPTIONS.map((filterId) => (
          <FilterOption
            key={filterId ?? 'none'}
            photo={photo}
            filterId={filterId}
            isSelected={filterId === photo.filterId}
            onPress={() => selectFilter(filterId)}
          />
        ))}
      </OptionRow>
      <View>
        <SliderRow
          label="Intensity"
          value={photo.filterIntensity}
          minimum={0}
          maximum={100}
          disabled={photo.filterId === null}
          onPreview={(filterIntensity) => previewValues({ filterIntensity })}
          onCommit={(filterIntensity) => commitValues({ filterIntensity })}
        />
        <SliderRow
          label="Warmth"
          value={photo.warmth}
          minimum={-MAX_WARMTH}
          maximum={MAX_WARMTH}
          detent={0}
          formatValue={formatSignedValue}
          onPreview={(warmth) => previewValues({ warmth })}
          onCommit={(warmth) => commitValues({ warmth })}
        />
      </View>
    </>
  );
}
