import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SliderRow } from '@/components/SliderRow';
import { Text } from '@/components/Text';
import { MAX_CORNER_RADIUS_PT, MAX_MARGIN_PT, MAX_SPACING_PT } from '@/document/limits';
import { useEditor } from '@/features/editor/useEditor';
import { getCornerRadius, setCornerRadius } from '@/layout/frameStyle';
import { canSetMargin, canSetSpacing, setMargin, setSpacing } from '@/layout/gapEdits';

export function LayoutSliders(): ReactNode {
  const { project$, previewEdit, commitPreview } = useEditor();
  const project = useValue(project$);
  const isArrangedByHand = project.templateId === null;
  const sliders = [
    {
      label: 'Spacing',
      value: project.spacing,
      maximum: MAX_SPACING_PT,
      disabled: !canSetSpacing(project),
      setValue: setSpacing,
    },
    {
      label: 'Margin',
      value: project.margin,
      maximum: MAX_MARGIN_PT,
      disabled: !canSetMargin(project),
      setValue: setMargin,
    },
    {
      label: 'Corners',
      value: getCornerRadius(project),
      maximum: MAX_CORNER_RADIUS_PT,
      disabled: !isArrangedByHand && !canSetMargin(project),
      setValue: setCornerRadius,
    },
  ];
  return (
    <View>
      {isArrangedByHand && (
        <Text variant="caption" className="pt-1">
          Choose a layout to set spacing and margin again.
        </Text>
      )}
      {sliders.map(({ setValue, ...slider }) => (
        <SliderRow
          key={slider.label}
          {...slider}
          minimum={0}
          onPreview={(value) => previewEdit((current) => setValue(current, value))}
          onCommit={(value) => {
            previewEdit((current) => setValue(current, value));
            commitPreview();
          }}
        />
      ))}
    </View>
  );
}
