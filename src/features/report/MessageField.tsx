import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import {
  getMessageError,
  getMessageLength,
  MAX_MESSAGE_LENGTH,
} from '@/features/report/reportMail';
import { useWindowLayout } from '@/hooks/useWindowLayout';

interface MessageFieldProps {
  message: string;
  /** A short message is an error only after the user has tried to send it. */
  wasSubmitted: boolean;
  onChange(message: string): void;
}

export function MessageField({ message, wasSubmitted, onChange }: MessageFieldProps): ReactNode {
  const { isShort } = useWindowLayout();
  const length = getMessageLength(message);
  const error = wasSubmitted || length > MAX_MESSAGE_LENGTH ? getMessageError(message) : null;
  return (
    <View className="gap-2">
      <Text aria-hidden className="font-semibold">
        What happened?
      </Text>
      <TextField
        label="What happened?"
        placeholder="What you did, what you expected and what you saw"
        value={message}
        multiline
        textAlignVertical="top"
        hasError={error !== null}
        style={{ minHeight: isShort ? 88 : 160, maxHeight: isShort ? 88 : 220 }}
        onChangeText={onChange}
      />
      <View className="flex-row justify-end gap-3">
        {error !== null && (
          <Text role="alert" variant="caption" className="flex-1 text-danger">
            {error}
          </Text>
        )}
        <Text variant="caption" isMuted>
          {length} of {MAX_MESSAGE_LENGTH}
        </Text>
      </View>
    </View>
  );
}
