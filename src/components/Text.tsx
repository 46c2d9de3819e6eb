import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { HEADLINE_STYLE } from '@/theme/typography';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** `maxScale` limits the system text size: large type needs less, and tool labels have no room. */
const VARIANTS = {
  display: { className: 'text-display', isHeadline: true, maxScale: 1.2 },
  title: { className: 'text-title', isHeadline: true, maxScale: 1.4 },
  heading: { className: 'text-heading', isHeadline: true, maxScale: 1.6 },
  subheading: { className: 'text-subheading', isHeadline: true, maxScale: 1.6 },
  body: { className: 'text-body', isHeadline: false, maxScale: 2 },
  callout: { className: 'text-callout', isHeadline: false, maxScale: 2 },
  caption: { className: 'text-caption', isHeadline: false, maxScale: 2 },
  label: { className: 'text-label', isHeadline: false, maxScale: 1.4 },
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  isMuted?: boolean;
}

export function Text({
  variant = 'callout',
  isMuted = false,
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const { className: sizeClassName, isHeadline, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={mergeClassNames(
        sizeClassName,
        isMuted ? 'text-content-muted' : 'text-content',
        className
      )}
      style={[isHeadline && HEADLINE_STYLE, style]}
      {...props}
    />
  );
}
