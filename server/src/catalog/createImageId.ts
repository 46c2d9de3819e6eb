import type { ImageKind } from './catalogTypes';

const ID_PREFIXES: Record<ImageKind, string> = { sticker: 'st', background: 'bg' };

export function createImageId(kind: ImageKind, name: string): string {
  const words = name.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return `${ID_PREFIXES[kind]}_${words.join('-')}`;
}
