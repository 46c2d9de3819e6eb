import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { changeFormat } from '@/document/formatEdits';
import { FORMAT_IDS, FORMATS, getSlideHeight, SLIDE_WIDTH_PX } from '@/document/formats';
import { Panel } from '@/features/editor/panels/Panel';
import { useEditor } from '@/features/editor/useEditor';
import { playSelectionHaptic } from '@/utils/haptics';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** Every outline has the area of a square with this side. */
const OUTLINE_SIZE = 40;

export function FormatPanel(): ReactNode {
  const { project$, applyEdit } = useEditor();
  const currentFormat = useValue(() => project$.get().format);
  return (
    <Panel title="Format">
      <View role="radiogroup" aria-label="Format" className="mt-auto flex-row gap-2">
        {FORMAT_IDS.map((format) => {
          const { label, ratioLabel } = FORMATS[format];
          const isSelected = format === currentFormat;
          const stretch = Math.sqrt(getSlideHeight(format));
          return (
            <Touchable
              key={format}
              role="radio"
              aria-label={`${label} ${ratioLabel}`}
              aria-checked={isSelected}
              className={mergeClassNames(
                'flex-1 items-center rounded-card border-2 bg-control pb-3',
                isSelected ? 'border-accent' : 'border-control'
              )}
              onPress={() => {
                playSelectionHaptic();
                applyEdit((project) => changeFormat(project, format));
              }}
            >
              <View className="h-20 justify-center">
                <View
                  className={mergeClassNames(
                    'rounded-md border-2',
                    isSelected ? 'border-content bg-content' : 'border-content-muted bg-control'
                  )}
                  style={{ width: OUTLINE_SIZE / stretch, height: OUTLINE_SIZE * stretch }}
                />
              </View>
              <Text numberOfLines={1} adjustsFontSizeToFit className="font-semibold">
                {ratioLabel}
              </Text>
              <Text variant="caption" isMuted numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" isMuted className="mt-1 mb-auto text-center">
        Each slide saves at {SLIDE_WIDTH_PX} × {FORMATS[currentFormat].heightPx}
      </Text>
    </Panel>
  );
}
