import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const FONT_SIZES = [
  'display',
  'title',
  'heading',
  'subheading',
  'body',
  'callout',
  'caption',
  'label',
];

// Without these groups, tailwind-merge reads `text-body` as a color and drops it.
const resolveConflicts = extendTailwindMerge({
  extend: {
    classGroups: { 'font-size': [{ text: FONT_SIZES }] },
    theme: { borderRadius: ['thumbnail', 'card', 'sheet'] },
  },
});

export function mergeClassNames(...classNames: ClassValue[]): string {
  return resolveConflicts(clsx(classNames));
}
