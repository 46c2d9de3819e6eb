import { useValue } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MotionView } from '@/components/MotionView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Rect } from '@/document/geometry';
import { useViewport } from '@/features/editor/canvas/useViewport';
import { PostPreview } from '@/features/editor/preview/PostPreview';
import { ProfilePreview } from '@/features/editor/preview/ProfilePreview';
import { useEditor } from '@/features/editor/useEditor';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { HEADER_HEIGHT } from '@/theme/dimensions';

export function SwipePreview({ onClose }: { onClose(): void }): ReactNode {
  const editor = useEditor();
  const viewport = useViewport();
  const project = useValue(editor.project$);
  const slideIndex = useValue(editor.visibleSlideIndex$);
  const [tab, setTab] = useState<'post' | 'profile'>('post');
  const [originRect, setOriginRect] = useState<Rect | null>(() =>
    viewport.getSlideWindowRect(slideIndex)
  );
  const { width, height } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const area = {
    x: insets.left,
    y: insets.top + HEADER_HEIGHT,
    width: width - insets.left - insets.right,
    height: height - insets.top - HEADER_HEIGHT - Math.max(insets.bottom, 12),
  };
  useBackHandler(true, onClose);

  return (
    <MotionView
      role="dialog"
      aria-label="Preview"
      initial={{ opacity: 0 }}
      animate={{ opacity: 1 }}
      className="absolute inset-0"
      onAccessibilityEscape={onClose}
    >
      <Screen>
        <ScreenHeader leading="close" onLeave={onClose}>
          <SegmentedControl
            label="Preview as"
            options={[
              { value: 'post', label: project.format === 'story' ? 'Story' : 'Post' },
              { value: 'profile', label: 'Profile' },
            ]}
            value={tab}
            className="w-48"
            onChange={(nextTab) => {
              setTab(nextTab);
              setOriginRect(null);
            }}
          />
        </ScreenHeader>
        {tab === 'post' ? (
          <PostPreview
            document={project}
            initialSlideIndex={slideIndex}
            area={area}
            originRect={originRect}
          />
        ) : (
          <ProfilePreview document={project} area={area} />
        )}
      </Screen>
    </MotionView>
  );
}
