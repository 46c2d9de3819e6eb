import * as doodleIcons from 'doodle-icons';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { StickerEntry } from '../catalogTypes';
import { createStickerEntry } from './stickerDesign';

/** The long side, in export pixels. */
const DOODLE_SIZE = 300;

/** The package's logos are trademarks, so they are left out. Interface icons rank last. */
const DOODLE_GROUPS = [
  { icons: doodleIcons.Emojis, keywords: 'face smiley', weight: 0.68 },
  { icons: doodleIcons.Food, keywords: 'food', weight: 0.68 },
  { icons: doodleIcons.Misc, keywords: '', weight: 0.68 },
  { icons: doodleIcons.Objects, keywords: '', weight: 0.68 },
  { icons: doodleIcons.Weather, keywords: 'weather', weight: 0.68 },
  { icons: doodleIcons.Arrow, keywords: 'arrow', weight: 0.5 },
  { icons: doodleIcons.Currency, keywords: 'money currency', weight: 0.4 },
  { icons: doodleIcons.ECommerce, keywords: 'shopping', weight: 0.4 },
  { icons: doodleIcons.Finance, keywords: 'money finance', weight: 0.4 },
  { icons: doodleIcons.GenderSymbols, keywords: 'gender symbol', weight: 0.4 },
  { icons: doodleIcons.Health, keywords: 'health', weight: 0.4 },
  { icons: doodleIcons.HandGestures, keywords: 'hand gesture', weight: 0.4 },
  { icons: doodleIcons.Interfaces, keywords: 'icon', weight: 0.3 },
  { icons: doodleIcons.Files, keywords: 'icon', weight: 0.2 },
];

/** Model-labelled, by icon name. */
const DOODLE_THEMES: Partial<Record<string, string>> = {
  Balloon: 'birthday party',
  Balloon2: 'birthday party',
  Cake: 'birthday wedding',
  CoffeeCup1: 'coffee',
  CoffeeCup2: 'coffee',
  Drink: 'summer',
  Heart: 'love',
  HeartEyesEmoji: 'love',
  HotAirBalloon: 'travel',
  IceCream: 'summer',
  Plane: 'travel',
  Popsicle: 'summer',
  Snowflake: 'winter',
  Sunny: 'summer',
};

/** "Svg2ScrollUp1" becomes "Scroll Up". */
function getDoodleTitle(iconName: string): string {
  return (iconName.replace(/^Svg/, '').match(/[A-Z][a-z]*/g) ?? []).join(' ');
}

export function getDoodleEntries(): StickerEntry[] {
  const entriesByName = new Map<string, StickerEntry>();
  for (const { icons, keywords, weight } of DOODLE_GROUPS) {
    // Some names are in two groups; the group that ranks higher keeps the name.
    const newIcons = Object.entries(icons).filter(([name]) => !entriesByName.has(name));
    for (const [name, Icon] of newIcons) {
      const entry = createStickerEntry('doodle', `drawn sketch outline ${keywords}`, {
        name,
        title: getDoodleTitle(name),
        themes: DOODLE_THEMES[name],
        weight,
        colors: ['black', 'white'],
        drawMarkup: (fill) =>
          renderToStaticMarkup(
            createElement(Icon, { fill, width: DOODLE_SIZE, height: DOODLE_SIZE })
          ),
      });
      entriesByName.set(name, entry);
    }
  }
  return [...entriesByName.values()];
}
