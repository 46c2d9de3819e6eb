import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ColorDot } from '@/components/color/ColorDot';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { parseHexColor } from '@/utils/parseHexColor';

export interface ColorInputProps {
  color: string;
  /** Reports each color during a drag or while typing. */
  onPreview(color: string): void;
  /** The drag or the typing has ended. */
  onCommit(): void;
}

interface HexDraft {
  text: string;
  /** The draft is obsolete once another control has changed this color. */
  color: string;
  isRejected: boolean;
}

export function HexField({ color, onPreview, onCommit }: ColorInputProps): ReactNode {
  const [lastDraft, setDraft] = useState<HexDraft | null>(null);
  const draft = lastDraft?.color === color ? lastDraft : null;

  function handleChangeText(text: string): void {
    const parsedColor = parseHexColor(text);
    setDraft({ text, color: parsedColor ?? color, isRejected: false });
    if (parsedColor) {
      onPreview(parsedColor);
    }
  }

  function handleBlur(): void {
    const isInvalid = draft !== null && draft.text !== '' && !parseHexColor(draft.text);
    setDraft(isInvalid ? { ...draft, isRejected: true } : null);
    onCommit();
  }

  return (
    <View className="flex-1 gap-1">
      <TextField
        label="Hex color"
        placeholder="#RRGGBB"
        value={draft?.text ?? color.toUpperCase()}
        hasError={draft?.isRejected}
        trailing={<ColorDot color={color} className="h-6 w-6" />}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={handleChangeText}
        onBlur={handleBlur}
      />
      {draft?.isRejected && (
        <Text role="alert" variant="caption" className="text-danger">
          Use 3 or 6 hex digits, like #C5603F.
        </Text>
      )}
    </View>
  );
}
