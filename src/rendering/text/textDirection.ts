/** Letters of Hebrew, Arabic, Syriac, Thaana and N'Ko. Arabic digits have no direction. */
const RTL_LETTERS =
  '\u05d0-\u05ff\u0620-\u064a\u066e-\u06d5\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc';
/** Letters of the left-to-right scripts, without the punctuation, symbol and emoji blocks. */
const LTR_LETTERS = 'A-Za-z\u00c0-\u02af\u0370-\u058f\u0900-\u1fff\u3040-\ud7ff';

const LTR_ISOLATE = '\u2066';
const RTL_ISOLATE = '\u2067';
const POP_ISOLATE = '\u2069';

/** The first letter determines the direction, as in the Unicode Bidirectional Algorithm. */
export function isRightToLeft(text: string): boolean {
  'worklet';
  return new RegExp(`^[^${LTR_LETTERS}]*[${RTL_LETTERS}]`).test(text);
}

/** Skia applies one direction to all lines, so a line in the other direction needs an isolate. */
export function isolateOpposingLines(text: string): string {
  'worklet';
  const isTextRtl = isRightToLeft(text);
  const isolate = isTextRtl ? LTR_ISOLATE : RTL_ISOLATE;
  return text
    .split('\n')
    .map((line) =>
      line === '' || isRightToLeft(line) === isTextRtl ? line : isolate + line + POP_ISOLATE
    )
    .join('\n');
}
