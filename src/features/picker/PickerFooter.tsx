import { useValue } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { FORMATS, type FormatId } from '@/document/formats';
import { SelectionTray } from '@/features/picker/SelectionTray';
import type { ProjectBuild } from '@/features/picker/useProjectBuild';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useToastInset } from '@/hooks/useToastInset';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { PhotoSelection } from '@/systems/photoSelection';
import { mergeClassNames } from '@/utils/mergeClassNames';

const FORMAT_OPTIONS = (['carousel', 'story'] as const).map((value) => ({
  value,
  label: `${FORMATS[value].label} ${FORMATS[value].ratioLabel}`,
}));

interface PickerFooterProps {
  selection: PhotoSelection;
  build: ProjectBuild;
}

export function PickerFooter({ selection, build }: PickerFooterProps): ReactNode {
  const [format, setFormat] = useState<FormatId>('carousel');
  const hasSelection = useValue(() => selection.assetRefs$.get().length > 0);
  const progress = useValue(build.progress$);
  const isSingleRow = useWindowLayout().widthClass !== 'compact';
  const { bottom, left, right } = useSafeAreaInsets();
  const [size, handleLayout] = useMeasuredSize();
  useToastInset(size?.height ?? bottom);

  return (
    <View
      onLayout={handleLayout}
      className={mergeClassNames(
        'border-separator border-t bg-surface-raised pt-2.5',
        isSingleRow ? 'flex-row items-center gap-4' : 'gap-2.5'
      )}
      // The bar's background extends under the side insets that the screen pads.
      style={{
        marginLeft: -left,
        marginRight: -right,
        paddingLeft: left + 16,
        paddingRight: right + 16,
        paddingBottom: Math.max(bottom, 12),
      }}
    >
      <View className={isSingleRow ? 'flex-1' : undefined}>
        {progress === null ? (
          <SelectionTray selection={selection} />
        ) : (
          <View className="min-h-11 justify-center gap-2">
            <Text variant="caption">Arranging your photos…</Text>
            <ProgressBar label="Build progress" progress={progress} />
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-3">
        <SegmentedControl<FormatId>
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          isContentSized
          className="shrink"
          onChange={setFormat}
        />
        <Button
          label="Build"
          disabled={!hasSelection}
          isBusy={progress !== null}
          className={mergeClassNames('min-h-[46px] px-3', isSingleRow ? 'min-w-32' : 'grow')}
          onPress={() => build.startBuild(selection.assetRefs$.peek(), format)}
        />
      </View>
    </View>
  );
}
