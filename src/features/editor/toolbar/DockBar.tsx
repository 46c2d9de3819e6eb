import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { TOOLBAR_HEIGHT, useEditorMetrics } from '@/features/editor/useEditorMetrics';
import { FLOATING_SHADOW } from '@/theme/shadows';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** The dock's bottom row: a bar on the edge of a phone, or a centered pill in a wide window. */
export function DockBar({ label, className, ...props }: ViewProps & { label: string }): ReactNode {
  const { isToolbarFloating, toolbarBottom } = useEditorMetrics();
  return (
    <View
      role="toolbar"
      aria-label={label}
      collapsable={false}
      className={mergeClassNames(
        'flex-row items-center border-separator bg-surface-raised',
        isToolbarFloating ? 'max-w-[98%] self-center rounded-full border' : 'border-t',
        className
      )}
      style={
        isToolbarFloating
          ? { ...FLOATING_SHADOW, height: TOOLBAR_HEIGHT, marginBottom: toolbarBottom }
          : { height: TOOLBAR_HEIGHT + toolbarBottom, paddingBottom: toolbarBottom }
      }
      {...props}
    />
  );
}
