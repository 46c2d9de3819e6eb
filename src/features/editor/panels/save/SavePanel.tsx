import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { Button } from '@/components/Button';
import { Panel } from '@/features/editor/panels/Panel';
import { SavedStrip } from '@/features/editor/panels/save/SavedStrip';
import { SaveFooter } from '@/features/editor/panels/save/SaveFooter';
import type { SlideStatus } from '@/features/editor/panels/save/SlideCheckbox';
import { findSlideIndexes, SlideSelection } from '@/features/editor/panels/save/SlideSelection';
import { UnlockCard } from '@/features/editor/panels/save/UnlockCard';
import { useSaveSession } from '@/features/editor/panels/save/useSaveSession';
import { useEditor } from '@/features/editor/useEditor';
import { useSystems } from '@/hooks/useSystems';
import { isSlideLocked } from '@/systems/saveSession';
import { createRange } from '@/utils/createRange';

export function SavePanel(): ReactNode {
  const editor = useEditor();
  const navigation = useNavigation();
  const document = useValue(editor.project$);
  const { isPro } = useValue(useSystems().entitlement.entitlement$);
  const [state, saveSlides] = useSaveSession();
  const [uncheckedIndexes, setUncheckedIndexes] = useState<number[]>([]);
  const isSaving = state.status === 'saving';

  function getSlideStatus(slideIndex: number): SlideStatus {
    if (state.savedIndexes.includes(slideIndex)) {
      return 'saved';
    }
    if (isSlideLocked(slideIndex, isPro)) {
      return 'locked';
    }
    return uncheckedIndexes.includes(slideIndex) ? 'unchecked' : 'checked';
  }

  const openPaywall = useCallback(
    () => navigation.navigate('Paywall', { document }),
    [navigation, document]
  );

  const statuses = createRange(document.slideCount).map(getSlideStatus);
  const checkedIndexes = findSlideIndexes(statuses, 'checked');
  const closeLabel = isSaving ? 'Cancel' : 'Close';
  // Unlocking after the free slide is saved offers the rest.
  const isFinished = state.status === 'saved' && checkedIndexes.length === 0;

  return (
    <Panel
      title={isFinished ? 'Ready to post' : 'Save slides'}
      variant="modal"
      closeLabel={isFinished ? null : closeLabel}
      footer={
        isFinished ? (
          <Button label="Done" className="mt-1" onPress={editor.closePanel} />
        ) : (
          <SaveFooter
            state={state}
            canSave={checkedIndexes.length > 0}
            onSave={() => saveSlides(checkedIndexes)}
          />
        )
      }
    >
      {isFinished ? (
        <SavedStrip document={document} savedIndexes={state.savedIndexes} />
      ) : (
        <SlideSelection
          document={document}
          statuses={statuses}
          isDisabled={isSaving}
          setUncheckedIndexes={setUncheckedIndexes}
          onUnlock={openPaywall}
        />
      )}
      {statuses.includes('locked') && (
        <UnlockCard slideCount={document.slideCount} onUnlock={openPaywall} />
      )}
    </Panel>
  );
}
