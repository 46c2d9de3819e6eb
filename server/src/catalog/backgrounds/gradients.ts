import seedrandom from 'seedrandom';
import { defineLinearGradient, repeatMarkup } from '../../drawing/svg';
import type { CatalogEntry } from '../catalogTypes';
import { createBackgroundEntry, createSvgArtwork } from './backgroundDesign';

/** Three carousel slides. A gradient also scales up without visible loss. */
const GRADIENT_SIZE = { width: 3240, height: 1350 };
const GLOW_COUNT = 5;

type Gradient = [name: string, colors: string, keywords: string, themes?: string];

const GRADIENTS: Gradient[] = [
  ['Sunset', '#FFC371 #FF7E6B #D8568F #6B4BA8', 'orange pink purple warm summer', 'featured'],
  ['Pink', '#FFE3E6 #FBB6C9 #F58FB4 #FFD6C9', 'rose blush love pastel'],
  ['Beige', '#F8F1E5 #E9D7BF #D8BD9E #F2E6D5', 'sand cream neutral minimal wedding'],
  ['Cotton candy', '#FBC8E0 #D9C6F7 #B5DCFA #FDE6EE', 'pink blue pastel birthday', 'featured'],
  ['Peach', '#FFE8CF #FFC3A0 #FF9F94 #FFD9C2', 'orange pink coral pastel warm'],
  ['Golden hour', '#FFEBB0 #FFC165 #F58F4E #E2674A', 'sunset yellow orange summer'],
  ['Dusk', '#1F2559 #5B3F8C #C4628C #F7A37B', 'sunset evening purple dark'],
  ['Sunrise', '#BBD4F2 #F3D3E0 #FFD2AE #FFF0C2', 'morning sky sunset pastel'],
  ['Ocean', '#BFF0EA #58C4D4 #2380BD #17407F', 'sea water blue teal summer', 'featured'],
  ['Blue sky', '#EAF5FF #B7DBFA #84B9F0 #D8EBFD', 'pastel winter'],
  ['Lavender', '#F0E7FD #CDB8F2 #A592E3 #EBD2F2', 'purple lilac pastel'],
  ['Matcha', '#F1F2DC #C9D8AE #94B48E #E1E8C8', 'green sage spring', 'featured'],
  ['Mint', '#E6FBF0 #B2EBD6 #8AD6D0 #F3FAD9', 'green teal pastel'],
  ['Lemonade', '#FFF9D1 #FFE88A #FFC9A8 #FFB3C1', 'yellow pink summer'],
  ['Latte', '#F1E3D0 #D2B08C #A67B58 #6F4A33', 'coffee brown beige neutral'],
  ['Terracotta', '#F3D2B3 #E09A6E #C2603F #8C3F2E', 'orange rust autumn fall'],
  ['Cherry', '#FF9AA8 #F0475F #B81D42 #6E1230', 'red pink love'],
  ['Aurora', '#0B1736 #14586B #37C39B #5A48A8', 'night dark green northern lights', 'featured'],
  ['Midnight', '#080C1F #172554 #34327A #0E1630', 'night dark navy blue'],
  ['Forest', '#0F241C #24503B #5C8560 #1A3A2E', 'green dark christmas'],
  ['Graphite', '#111113 #2B2C31 #4A4C54 #19191C', 'black dark gray grey minimal'],
  ['Pearl', '#FFFFFF #ECEAF0 #DCE0E8 #FAF3EE', 'white silver gray grey minimal wedding'],
  ['Holographic', '#B8F3F0 #D5C2FF #FFC4E6 #FFF3BF', 'rainbow iridescent pastel y2k'],
  ['Champagne', '#FFF8EA #F1DDB4 #DDBB7E #F8EBD0', 'gold beige wedding party'],
  ['Dusty rose', '#F3DEDA #DDB0AE #BC8490 #EBCBC2', 'pink mauve wedding'],
  ['Cobalt', '#DDE7FF #7C9CF5 #2C4FD8 #1B2A8A', 'blue vivid'],
  ['Tropical', '#FFE98A #9BE3A4 #2FC4B2 #1C8FB8', 'green teal summer travel'],
  ['Neon', '#2D1B8F #8A2BE2 #FF3D9A #FF9950', 'party purple pink vivid'],
];

/** Draws a diagonal blend, with glows along the top and bottom that bend it into a mesh. */
function drawGradient(name: string, colors: string[]): string {
  const { width, height } = GRADIENT_SIZE;
  const getRandom = seedrandom(name);
  const glows = repeatMarkup(GLOW_COUNT, (index) => {
    const isTop = index % 2 === 0;
    const color = colors[Math.min(isTop ? Math.max(index - 1, 0) : index + 1, colors.length - 1)];
    const x = (width * (index + 0.2 + getRandom() * 0.6)) / GLOW_COUNT;
    const stops = repeatMarkup(9, (step) => {
      const opacity = 0.4 * (1 + Math.cos((Math.PI * step) / 8));
      return `<stop offset="${step / 8}" stop-color="${color}" stop-opacity="${opacity}"/>`;
    });
    return `<radialGradient id="glow${index}">${stops}</radialGradient>
      <ellipse cx="${x}" cy="${isTop ? 0 : height}" rx="${width * 0.36}"
        ry="${height * (0.8 + getRandom() * 0.3)}" fill="url(#glow${index})"/>`;
  });
  return `${defineLinearGradient('blend', colors, [1, 0.2])}
    <rect width="${width}" height="${height}" fill="url(#blend)"/>${glows}`;
}

export function getGradientEntries(): CatalogEntry[] {
  return GRADIENTS.map(([name, colors, keywords, themes]) => {
    const artwork = createSvgArtwork(GRADIENT_SIZE, { x: 0, y: 0, ...GRADIENT_SIZE }, () =>
      drawGradient(name, colors.split(' '))
    );
    const description = { title: `${name} gradient`, keywords, themes };
    return createBackgroundEntry('gradient', description, { ...artwork, format: 'jpeg' });
  });
}
