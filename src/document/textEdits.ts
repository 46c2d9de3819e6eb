import { collectGraphemes } from 'unicode-segmenter/grapheme';
import type { Point } from '@/document/geometry';
import { MAX_TEXT_LENGTH, MIN_FRAME_SIZE } from '@/document/limits';
import type { Project, TextFrame } from '@/document/schema';

export type TextStyle = Pick<
  TextFrame,
  | 'face'
  | 'sizePt'
  | 'color'
  | 'align'
  | 'outlineWidth'
  | 'outlineColor'
  | 'backingColor'
  | 'hasShadow'
>;

export const DEFAULT_TEXT_STYLE: TextStyle = {
  face: 'bundledSerif',
  sizePt: 48,
  color: '#FFFFFF',
  align: 'center',
  outlineWidth: 0,
  outlineColor: '#2B2118',
  backingColor: null,
  hasShadow: true,
};

export function getTextStyle(frame: TextStyle): TextStyle {
  const { face, sizePt, color, align, outlineWidth, outlineColor, backingColor, hasShadow } = frame;
  return { face, sizePt, color, align, outlineWidth, outlineColor, backingColor, hasShadow };
}

/** Returns an empty frame. Its size is provisional until text is measured. */
export function buildTextFrame(id: string, style: TextStyle, center: Point): TextFrame {
  const size = { width: MIN_FRAME_SIZE, height: MIN_FRAME_SIZE };
  return { ...style, ...center, ...size, id, kind: 'text', text: '', rotation: 0, mirrored: false };
}

/** True when `text` has only whitespace and invisible formatting characters. */
export function isBlankText(text: string): boolean {
  return /^(?:[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\ufe0f)*$/.test(text);
}

/** Unifies line breaks, replaces tabs, composes accents and removes undrawable code units. */
export function normalizeText(text: string): string {
  const characters = Array.from(
    text.replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n').replace(/\t/g, ' ')
  );
  // A surrogate pair is one element here. Control codes and lone surrogates fail the pattern.
  return characters
    .filter(
      (character) => character.length > 1 || /[\n -~\u00a0-\ud7ff\ue000-\ufffb]/.test(character)
    )
    .join('')
    .normalize('NFC');
}

function getCommonSuffixLength(first: string[], second: string[]): number {
  let length = 0;
  while (length < first.length && first.at(-1 - length) === second.at(-1 - length)) {
    length += 1;
  }
  return length;
}

/** Shortens the part of `text` that was inserted into `previousText`, by whole graphemes. */
export function limitTextLength(text: string, previousText: string): string {
  let excessLength = text.length - MAX_TEXT_LENGTH;
  if (excessLength <= 0) {
    return text;
  }
  const graphemes = collectGraphemes(text);
  const endIndex =
    graphemes.length - getCommonSuffixLength(graphemes, collectGraphemes(previousText));
  let startIndex = endIndex;
  while (startIndex > 0 && excessLength > 0) {
    startIndex -= 1;
    excessLength -= graphemes[startIndex].length;
  }
  return [...graphemes.slice(0, startIndex), ...graphemes.slice(endIndex)].join('');
}

/** Puts `frame` at `zIndex`, replacing its earlier version. A blank frame is removed instead. */
export function putTextFrame(project: Project, frame: TextFrame, zIndex: number): Project {
  const frames = project.frames.filter((other) => other.id !== frame.id);
  if (!isBlankText(frame.text)) {
    frames.splice(zIndex, 0, frame);
  }
  return { ...project, frames };
}
