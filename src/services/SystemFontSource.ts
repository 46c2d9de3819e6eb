type SystemFace = 'sys1' | 'sys2' | 'sys3' | 'sys4';

interface FontFile {
  family: string;
  uri: string;
}

export interface SystemFontSource {
  /** The font family of each system style. */
  families: Record<SystemFace, string>;
  /** Fonts to register, in fallback order. Empty where Skia reads the system's own fonts. */
  fontFiles: FontFile[];
}
