/** Model-labelled: the icon names that best answer what creators type. */
const EMOJI_THEMES = Object.entries({
  featured: `sparkles red-heart cherry-blossom butterfly mirror-ball cherries camera-with-flash
    ribbon sun`,
  'summer vacation holiday': `sun palm-tree watermelon beach-with-umbrella tropical-drink sunglasses water-wave
    soft-ice-cream spiral-shell bikini hibiscus pineapple lemon sunflower thong-sandal coconut`,
  love: `red-heart two-hearts sparkling-heart love-letter kiss-mark heart-with-arrow rose
    pink-heart smiling-face-with-hearts heart-hands heart-with-ribbon revolving-hearts`,
  heart: 'red-heart pink-heart white-heart two-hearts sparkling-heart',
  birthday: `birthday-cake balloon party-popper wrapped-gift partying-face confetti-ball cupcake
    shortcake bottle-with-popping-cork crown`,
  ring: 'ring gem-stone',
  friend: 'people-hugging heart-hands clinking-glasses smiling-face-with-hearts victory-hand',
  family: 'house-with-garden heart-hands people-hugging teddy-bear baby two-hearts',
  cute: 'teddy-bear ribbon pink-heart rabbit-face strawberry hatching-chick cat-face',
  'hike hiking': 'hiking-boot snow-capped-mountain camping compass evergreen-tree backpack',
  star: 'star glowing-star sparkles dizzy',
  party: 'party-popper mirror-ball confetti-ball balloon clinking-glasses partying-face',
  wedding: `ring bouquet clinking-glasses dove white-heart bottle-with-popping-cork
    love-letter person-with-veil person-in-tuxedo gem-stone`,
  travel: `airplane luggage world-map compass round-pushpin camera globe-showing-europe-africa
    desert-island camping sailboat motor-scooter snow-capped-mountain ticket`,
  coffee: 'hot-beverage croissant doughnut cookie bubble-tea pancakes',
  flower: 'cherry-blossom tulip sunflower hibiscus rose bouquet blossom lotus hyacinth',
  food: 'pizza hamburger sushi spaghetti croissant avocado taco strawberry shortcake',
  spring: 'tulip cherry-blossom butterfly seedling honeybee blossom lady-beetle rainbow',
  'autumn fall': 'maple-leaf fallen-leaf mushroom chestnut pie scarf hot-beverage candle',
  winter: 'snowflake snowman scarf gloves ice-skate evergreen-tree skis hot-beverage',
  christmas: 'christmas-tree wrapped-gift santa-claus snowman glowing-star bell deer snowflake',
  halloween: 'jack-o-lantern ghost bat spider-web skull candy black-cat',
  'fitness gym':
    'flexed-biceps running-shoe person-lifting-weights person-in-lotus-position trophy',
}).map(([theme, names]) => ({ theme, names: names.split(/\s+/) }));

export function getEmojiThemes(iconName: string): string | undefined {
  const matches = EMOJI_THEMES.filter(({ names }) => names.includes(iconName));
  return matches.map(({ theme }) => theme).join(' ') || undefined;
}
