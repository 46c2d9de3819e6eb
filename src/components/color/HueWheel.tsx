import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { rotateVector } from '@/document/geometry';
import { createRange } from '@/utils/createRange';

const RADIUS = 16;
const SECTOR_DEGREES = 15;

function formatRimPoint(degrees: number): string {
  const { x, y } = rotateVector({ x: 0, y: -RADIUS }, degrees);
  return `${(RADIUS + x).toFixed(2)} ${(RADIUS + y).toFixed(2)}`;
}

/** SVG has no conic gradient, so the wheel consists of sectors that overlap to hide their edges. */
export function HueWheel(): ReactNode {
  const hues = createRange(360 / SECTOR_DEGREES).map((index) => index * SECTOR_DEGREES);
  return (
    <Svg width={2 * RADIUS} height={2 * RADIUS}>
      {hues.map((hue) => {
        const start = formatRimPoint(hue - SECTOR_DEGREES / 2);
        const end = formatRimPoint(hue + SECTOR_DEGREES);
        const path = `M${RADIUS} ${RADIUS}L${start}A${RADIUS} ${RADIUS} 0 0 1 ${end}Z`;
        return <Path key={hue} d={path} fill={`hsl(${hue}, 90%, 58%)`} />;
      })}
    </Svg>
  );
}
