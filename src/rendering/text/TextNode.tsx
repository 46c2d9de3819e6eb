import { Picture } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { Frame, TextFrame } from '@/document/schema';
import { recordTextPicture } from '@/rendering/text/recordTextPicture';
import type { SceneFonts } from '@/rendering/text/SceneFonts';

interface TextNodeProps {
  frame: TextFrame;
  fonts: SceneFonts;
  /** The size and wrap width follow this value, with no React render. */
  liveFrame: SharedValue<Frame>;
}

/** Draws the text centered on the origin, in export pixels. */
export function TextNode({ frame, fonts, liveFrame }: TextNodeProps): ReactNode {
  const currentFrame = useDerivedValue(() => {
    const latest = liveFrame.get();
    return latest.kind === 'text' ? latest : frame;
  });
  // A derived number notifies only when it changes, so moving and rotating record no picture.
  const width = useDerivedValue(() => currentFrame.get().width);
  const sizePt = useDerivedValue(() => currentFrame.get().sizePt);
  const picture = useDerivedValue(() =>
    recordTextPicture({ ...frame, width: width.get(), sizePt: sizePt.get() }, fonts)
  );
  return <Picture picture={picture} />;
}
