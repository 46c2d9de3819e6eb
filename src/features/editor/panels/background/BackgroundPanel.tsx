import { useValue } from '@legendapp/state/react';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { ColorPicker } from '@/components/color/ColorPicker';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getPlainColor, isBackgroundCovered, setManualBackground } from '@/document/background';
import { INKS } from '@/document/inks';
import type { Background } from '@/document/schema';
import { BackgroundPhotoTab } from '@/features/editor/panels/background/BackgroundPhotoTab';
import { InkGrid } from '@/features/editor/panels/background/InkGrid';
import { Panel } from '@/features/editor/panels/Panel';
import { BackgroundSearch } from '@/features/editor/panels/search/BackgroundSearch';
import { useEditor } from '@/features/editor/useEditor';

const TABS = [
  { value: 'ink', label: 'Ink' },
  { value: 'color', label: 'Color' },
  { value: 'photo', label: 'My photo' },
  { value: 'search', label: 'Search' },
] as const;

export function BackgroundPanel(): ReactNode {
  const editor = useEditor();
  const background = useValue(() => editor.project$.get().background);
  const isCovered = useValue(() => isBackgroundCovered(editor.project$.get()));
  const [tab, setTab] = useState(background.type);
  const isList = tab === 'photo' || tab === 'search';

  function previewBackground(nextBackground: Background): void {
    editor.previewEdit((project) => setManualBackground(project, nextBackground));
  }

  function commitBackground(nextBackground: Background): void {
    previewBackground(nextBackground);
    editor.commitPreview();
  }

  function selectTab(nextTab: Background['type']): void {
    editor.commitPreview();
    setTab(nextTab);
  }

  return (
    <Panel title="Background" variant={isList ? 'list' : 'controls'}>
      <SegmentedControl label="Background type" options={TABS} value={tab} onChange={selectTab} />
      {tab === 'ink' && (
        <InkGrid
          selectedInkId={background.type === 'ink' ? background.value : null}
          onSelect={(value) => commitBackground({ type: 'ink', value })}
        />
      )}
      {tab === 'color' && (
        <ColorPicker
          color={getPlainColor(background) ?? INKS.paper.color}
          onPreview={(value) => previewBackground({ type: 'color', value })}
          onCommit={editor.commitPreview}
        />
      )}
      {tab === 'photo' && (
        <BackgroundPhotoTab
          background={background}
          onPreview={previewBackground}
          onCommit={commitBackground}
        />
      )}
      {tab === 'search' && <BackgroundSearch />}
      {isCovered && !isList && (
        <Notice
          icon={EyeOff}
          message="Your photos cover most of the background."
          action={{ label: 'Change layout', onPress: () => editor.openPanel('layout') }}
        />
      )}
    </Panel>
  );
}
