import { readFile } from 'node:fs/promises';
import { getIconData } from '@iconify/utils/lib/icon-set/get-icon';
import { iconToSVG } from '@iconify/utils/lib/svg/build';
import { iconToHTML } from '@iconify/utils/lib/svg/html';
import type compactEmoji from 'emojibase-data/en/compact.json';
import type { StickerEntry } from '../catalogTypes';
import { createImageId } from '../createImageId';
import { getEmojiThemes } from './emojiThemes';

type IconSet = Parameters<typeof getIconData>[0];

/** Side of the square that an emoji is drawn in, with its padding, in export pixels. */
const EMOJI_SIZE = 432;
const UNTHEMED_WEIGHT = 0.7;
/** By Emojibase group: people (1) and symbols (8) rarely decorate a slide. */
const GROUP_WEIGHTS: Partial<Record<number, number>> = { 1: 0.55, 8: 0.35 };
/** The man and the woman of an activity repeat its gender-neutral emoji. */
const GENDERED_WEIGHT = 0.25;
/** The Emojibase group of skin tone swatches and hair styles. */
const COMPONENT_GROUP = 2;

/** Reads the file as data: importing it would make the compiler parse over 100 MB. */
async function readPackageJson<T>(specifier: string): Promise<T> {
  return JSON.parse((await readFile(new URL(import.meta.resolve(specifier)))).toString());
}

/** The sources differ in case, leading zeros and variation selectors. */
function normalizeHexcode(hexcode: string): string {
  return hexcode.toLowerCase().replace(/^0+|-fe0f/g, '');
}

function getUnthemedWeight(name: string, group: number): number {
  return /^(wo)?man-/.test(name) ? GENDERED_WEIGHT : (GROUP_WEIGHTS[group] ?? UNTHEMED_WEIGHT);
}

function drawEmoji(iconSet: IconSet, name: string): string {
  const icon = getIconData(iconSet, name);
  if (!icon) {
    throw new Error(`icon set ${iconSet.prefix} has no icon named ${name}`);
  }
  const { body, attributes } = iconToSVG(icon, { height: EMOJI_SIZE });
  return iconToHTML(body, attributes);
}

/** Lists Fluent Emoji in its 3D and flat styles, with the keywords of two sources. */
export async function loadEmojiEntries(): Promise<StickerEntry[]> {
  const [shadedSet, flatSet, iconNames, emojiList, extraKeywords] = await Promise.all([
    readPackageJson<IconSet>('@iconify-json/fluent-emoji/icons.json'),
    readPackageJson<IconSet>('@iconify-json/fluent-emoji-flat/icons.json'),
    readPackageJson<Record<string, string>>('@iconify-json/fluent-emoji-flat/chars.json'),
    readPackageJson<typeof compactEmoji>('emojibase-data/en/compact.json'),
    readPackageJson<Partial<Record<string, string[]>>>('emojilib'),
  ]);
  const namesByHexcode = new Map(
    Object.entries(iconNames).map(([hexcode, name]) => [normalizeHexcode(hexcode), name])
  );

  return emojiList.flatMap(({ hexcode, unicode, label, tags = [], group = 0 }) => {
    const name = namesByHexcode.get(normalizeHexcode(hexcode));
    if (!name || group === COMPONENT_GROUP) {
      return [];
    }
    const extraTags = extraKeywords[unicode] ?? extraKeywords[unicode.replace('\uFE0F', '')] ?? [];
    const themes = getEmojiThemes(name);
    return {
      collection: 'emoji',
      title: label,
      keywords: [unicode, 'emoji', ...tags, ...extraTags].join(' '),
      themes,
      weight: themes ? 1 : getUnthemedWeight(name, group),
      variants: Object.entries({ '3d': shadedSet, flat: flatSet }).map(([style, iconSet]) => ({
        id: createImageId('sticker', `emoji ${name} ${style}`),
        title: `${label}, ${style}`,
        style,
        drawMarkup: () => drawEmoji(iconSet, name),
      })),
    };
  });
}
