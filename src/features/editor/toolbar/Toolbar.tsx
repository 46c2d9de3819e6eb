import { useValue } from '@legendapp/state/react';
import type { LucideIcon } from 'lucide-react-native';
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Ratio from 'lucide-react-native/icons/ratio';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sticker from 'lucide-react-native/icons/sticker';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { EdgeFade } from '@/components/EdgeFade';
import { DockBar } from '@/features/editor/toolbar/DockBar';
import { ToolButton } from '@/features/editor/toolbar/ToolButton';
import { useEditor } from '@/features/editor/useEditor';
import { useEditorMetrics } from '@/features/editor/useEditorMetrics';
import type { PanelId } from '@/systems/editor';

const TOOLS: { panelId: PanelId; label: string; icon: LucideIcon }[] = [
  { panelId: 'layout', label: 'Layout', icon: LayoutDashboard },
  { panelId: 'addPhoto', label: 'Add photo', icon: ImagePlus },
  { panelId: 'text', label: 'Text', icon: Type },
  { panelId: 'sticker', label: 'Sticker', icon: Sticker },
  { panelId: 'background', label: 'Background', icon: PaintBucket },
  { panelId: 'adjust', label: 'Adjust', icon: SlidersHorizontal },
  { panelId: 'format', label: 'Format', icon: Ratio },
  { panelId: 'slides', label: 'Slides', icon: GalleryHorizontal },
];

/** The other tools clear the selection, so that Text adds a caption instead of editing the last. */
const SELECTION_KEEPING_PANEL_IDS: PanelId[] = ['layout', 'adjust', 'format'];

/** Save stays pinned while the other tools scroll. */
export function Toolbar(): ReactNode {
  const editor = useEditor();
  const activePanel = useValue(editor.activePanel$);
  const { isToolbarFloating } = useEditorMetrics();

  function togglePanel(panelId: PanelId): void {
    if (panelId === activePanel) {
      editor.closePanel();
      return;
    }
    editor.openPanel(panelId);
    if (!SELECTION_KEEPING_PANEL_IDS.includes(panelId)) {
      editor.selectFrame(null);
    }
  }

  return (
    <DockBar label="Tools" className={isToolbarFloating ? 'pr-2.5 pl-4' : 'pr-3 pl-1'}>
      <View className={isToolbarFloating ? 'shrink' : 'shrink grow'}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="grow-0"
          contentContainerClassName="pr-2"
        >
          {TOOLS.map(({ panelId, label, icon }) => (
            <ToolButton
              key={panelId}
              icon={icon}
              label={label}
              isActive={panelId === activePanel}
              className="min-w-[62px]"
              onPress={() => togglePanel(panelId)}
            />
          ))}
        </ScrollView>
        <EdgeFade edge="right" />
      </View>
      <Button label="Save" size="small" className="px-5" onPress={() => togglePanel('save')} />
    </DockBar>
  );
}
