import { useValue } from '@legendapp/state/react';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { ColorPicker } from '@/components/color/ColorPicker';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SliderRow } from '@/components/SliderRow';
import { getPlainColor, isBackgroundCovered, setManualBackground } from '@/document/background';
import { INKS } from '@/document/inks';
import type { Background, PhotoSource } from '@/document/schema';
import { InkGrid } from '@/features/editor/panels/background/InkGrid';
import { Panel } from '@/features/editor/panels/Panel';
import { PhotoChooser } from '@/features/editor/panels/photo/PhotoChooser';
import { BackgroundSearch } from '@/features/editor/panels/search/BackgroundSearch';
import { useEditor } from '@/features/editor/useEditor';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

const TABS = [
  { value: 'ink', label: 'Ink' },
  { value: 'color', label: 'Color' },
  { value: 'photo', label: 'My photo' },
  { value: 'search', label: 'Search' },
] as const;
/** The same for every tab, so that the tabs stay under the finger. */
const PANEL_HEIGHT = 404;

export function BackgroundPanel(): ReactNode {
  const editor = useEditor();
  const background = useValue(() => editor.project$.get().background);
  const isCovered = useValue(() => isBackgroundCovered(editor.project$.get()));
  const [tab, setTab] = useState(background.type);
  const isTyping = useKeyboardHeight() > 0;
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

  function choosePhoto({ assetRef, sourceWidth, sourceHeight }: PhotoSource): void {
    const blur = background.type === 'photo' ? background.blur : 0;
    commitBackground({ type: 'photo', value: assetRef, sourceWidth, sourceHeight, blur });
  }

  const blurSlider = tab === 'photo' && background.type === 'photo' && (
    <SliderRow
      label="Blur"
      value={background.blur}
      minimum={0}
      maximum={100}
      onPreview={(blur) => previewBackground({ ...background, blur })}
      onCommit={(blur) => commitBackground({ ...background, blur })}
    />
  );

  return (
    <Panel
      title="Background"
      variant={isList ? 'list' : 'controls'}
      height={PANEL_HEIGHT}
      footer={blurSlider}
    >
      {!isTyping && (
        <SegmentedControl label="Background type" options={TABS} value={tab} onChange={selectTab} />
      )}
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
        <PhotoChooser selectedAssetRef={background.value} onChoose={choosePhoto} />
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
