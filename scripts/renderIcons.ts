import sharp, { type Sharp } from 'sharp';
import { THEME_COLORS } from '@/theme/colors';

const ICON_SIZE = 1024;
/** Android masks an adaptive icon, and guarantees only a centered circle of 66/108 of its size. */
const ADAPTIVE_PADDING = 184;

function renderAdaptiveLayer(svgPath: string): Sharp {
  const padding = ADAPTIVE_PADDING;
  return sharp(svgPath)
    .resize(ICON_SIZE - 2 * padding)
    .extend({ top: padding, bottom: padding, left: padding, right: padding, background: '#0000' });
}

async function renderIcons(): Promise<void> {
  // The App Store refuses an icon with an alpha channel.
  await sharp('assets/icon.svg')
    .resize(ICON_SIZE)
    .flatten({ background: THEME_COLORS.dark.surface })
    .toFile('assets/icon.png');
  await renderAdaptiveLayer('assets/icon.svg').toFile('assets/icon-foreground.png');
  await renderAdaptiveLayer('assets/icon-monochrome.svg').toFile('assets/icon-monochrome.png');
}

void renderIcons();
