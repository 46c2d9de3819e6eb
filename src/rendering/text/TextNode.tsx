import { Picture } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { Frame, TextFrame } from '@/document/schema';
import { recordTextPicture } from '@/rendering/text/recordTextPicture';
import type { SceneFonts } from '@/rendering/text/SceneFonts';

interface TextNodeProps {
  frame: TextFrame;
  fonts: SceneFonts;
  /** The size and wrap width follow this value, with no React render. */
  liveFrame?: SharedValue<Frame>;
}

function StaticText({ frame, fonts }: TextNodeProps): ReactNode {
  const picture = useMemo(() => recordTextPicture(frame, fonts), [frame, fonts]);
  return <Picture picture={picture} />;
}

function LiveText({ frame, fonts, liveFrame }: Required<TextNodeProps>): ReactNode {
  // A derived number notifies only when it changes, so moving and rotating record no picture.
  const width = useDerivedValue(() => liveFrame.value.width);
  const sizePt = useDerivedValue(() =>
    liveFrame.value.kind === 'text' ? liveFrame.value.sizePt : frame.sizePt
  );
  const picture = useDerivedValue(() =>
    recordTextPicture({ ...frame, width: width.value, sizePt: sizePt.value }, fonts)
  );
  return <Picture picture={picture} />;
}

/** Draws the text centered on the origin, in export pixels. */
export function TextNode({ frame, fonts, liveFrame }: TextNodeProps): ReactNode {
  return liveFrame ? (
    <LiveText frame={frame} fonts={fonts} liveFrame={liveFrame} />
  ) : (
    <StaticText frame={frame} fonts={fonts} />
  );
}
