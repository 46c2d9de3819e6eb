import { shapes } from 'coolshapes-react/dist/esm/coolshapes.js';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { StickerEntry } from '../catalogTypes';
import { createImageId } from '../createImageId';

/** In export pixels. */
const SHAPE_SIZE = 340;
const SUBJECTS: Partial<Record<string, string>> = { ellipse: 'circle', misc: 'abstract' };

export function getShapeEntries(): StickerEntry[] {
  return Object.entries(shapes).flatMap(([type, components]) =>
    components.map((Shape, index) => {
      const title = `Gradient ${SUBJECTS[type] ?? type}`;
      const drawMarkup = (): string =>
        renderToStaticMarkup(createElement(Shape, { size: SHAPE_SIZE, noise: false }));
      return {
        collection: 'shape',
        title,
        keywords: 'shape abstract colorful retro y2k',
        weight: 0.6,
        variants: [{ id: createImageId('sticker', `shape ${type} ${index}`), title, drawMarkup }],
      };
    })
  );
}
