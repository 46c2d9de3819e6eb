import type { Pixels } from '@test/pixels';

interface LineBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the bounds of the dark pixels in each run of consecutive rows that has any. */
export function getLineBounds({ width, height, data }: Pixels): LineBounds[] {
  const lines: LineBounds[] = [];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const green = data[(y * width + x) * 4 + 1];
      if (green >= 200) {
        continue;
      }
      const line = lines.at(-1);
      if (line && line.bottom >= y - 1) {
        Object.assign(line, {
          left: Math.min(line.left, x),
          right: Math.max(line.right, x),
          bottom: y,
        });
      } else {
        lines.push({ left: x, top: y, right: x, bottom: y });
      }
    }
  }
  return lines;
}
