import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice, type NoticeProps } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { describeFailure } from '@/features/editor/panels/save/saveMessages';
import { useEditor } from '@/features/editor/useEditor';
import { useAccessActions } from '@/features/picker/library/useAccessActions';
import { getErrorCode } from '@/services/ServiceError';
import type { SaveState } from '@/systems/saveSession';
import { UnreadableAssetError } from '@/systems/slideRenderer';

interface SaveFooterProps {
  state: SaveState;
  canSave: boolean;
  onSave(): void;
}

/** The button keeps its position while saving, so that a second tap lands on it and is ignored. */
export function SaveFooter({ state, canSave, onSave }: SaveFooterProps): ReactNode {
  const editor = useEditor();
  const { openSettings } = useAccessActions();
  const { status, attemptedIndexes, savedIndexes, error } = state;
  const isSaving = status === 'saving';
  const totalCount = new Set([...savedIndexes, ...attemptedIndexes]).size;
  const currentNumber = Math.min(savedIndexes.length + 1, totalCount);
  const idleLabel = savedIndexes.length > 0 ? 'Save the rest' : 'Save to library';

  function getRemedy(): NoticeProps['action'] {
    if (getErrorCode(error) === 'access-denied') {
      return openSettings;
    }
    if (!(error instanceof UnreadableAssetError)) {
      return undefined;
    }
    return {
      label: 'Show slide',
      onPress() {
        editor.closePanel();
        editor.showSlide(error.slideIndexes[0]);
      },
    };
  }

  return (
    <View className="gap-3 pt-1">
      {status === 'failed' && (
        <Notice isError icon={CircleAlert} message={describeFailure(state)} action={getRemedy()} />
      )}
      {/* The bar's row is always present, so that the sheet does not resize during a save. */}
      <View className="-my-1 h-1">
        {isSaving && (
          <ProgressBar label="Saving slides" progress={(currentNumber - 0.5) / totalCount} />
        )}
      </View>
      <Button
        label={isSaving ? `Saving ${currentNumber} of ${totalCount}…` : idleLabel}
        aria-busy={isSaving}
        disabled={!canSave && !isSaving}
        onPress={isSaving ? undefined : onSave}
      />
    </View>
  );
}
