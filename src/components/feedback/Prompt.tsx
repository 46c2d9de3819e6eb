import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { DialogCard } from '@/components/feedback/DialogCard';
import { TextField } from '@/components/TextField';
import type { PromptRequest } from '@/systems/feedback';

interface PromptProps {
  request: PromptRequest;
  onClose(text: string | null): void;
}

export function Prompt({ request, onClose }: PromptProps): ReactNode {
  const [text, setText] = useState(request.initialValue);
  const trimmedText = text.trim();

  function submitText(): void {
    if (trimmedText !== '') {
      onClose(trimmedText);
    }
  }

  return (
    <DialogCard title={request.title}>
      <TextField
        label={request.label}
        placeholder={request.label}
        value={text}
        maxLength={request.maxLength}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        className="my-1"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <View className="flex-row gap-2">
        <Button
          label="Cancel"
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={() => onClose(null)}
        />
        <Button
          label={request.confirmLabel}
          size="small"
          className="flex-1"
          disabled={trimmedText === ''}
          onPress={submitText}
        />
      </View>
    </DialogCard>
  );
}
