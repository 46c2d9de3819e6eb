import { type ReactNode, useState } from 'react';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { MAX_TEXT_LENGTH } from '@/document/limits';
import { PLACEHOLDER_TEXT } from '@/features/editor/panels/text/createTextSession';

const MAX_ROW_COUNT = 3;
const CHARACTERS_PER_ROW = 32;
/** The counter appears at this length. */
const COUNTER_THRESHOLD = 400;

interface CaptionFieldProps {
  text: string;
  autoFocus: boolean;
  onChangeText(text: string): void;
  onBlur(): void;
}

function estimateRowCount(text: string): number {
  return text
    .split('\n')
    .reduce((count, line) => count + 1 + Math.floor(line.length / CHARACTERS_PER_ROW), 0);
}

/** It sets no `maxLength`, because the platform would cut a joined emoji in half. */
export function CaptionField({ text, ...props }: CaptionFieldProps): ReactNode {
  // Platforms differ in where focus puts the cursor, so it is controlled until the first focus.
  const [hasBeenFocused, setHasBeenFocused] = useState(!props.autoFocus);
  const counter = (
    <Text variant="label" isMuted className="self-end pb-2">
      {text.length}/{MAX_TEXT_LENGTH}
    </Text>
  );
  return (
    <TextField
      multiline
      label="Text"
      placeholder={PLACEHOLDER_TEXT}
      value={text}
      numberOfLines={Math.min(estimateRowCount(text), MAX_ROW_COUNT)}
      selection={hasBeenFocused ? undefined : { start: text.length, end: text.length }}
      onFocus={() => setHasBeenFocused(true)}
      textAlignVertical="top"
      trailing={text.length >= COUNTER_THRESHOLD && counter}
      {...props}
    />
  );
}
