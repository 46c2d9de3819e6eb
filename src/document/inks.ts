/** Preset background colors. The keys are stored in projects: never rename or remove one. */
export const INKS = {
  white: { label: 'White', color: '#FFFFFF' },
  paper: { label: 'Paper', color: '#F4EDE1' },
  sand: { label: 'Sand', color: '#E4D5BC' },
  kraft: { label: 'Kraft', color: '#C9B38F' },
  blush: { label: 'Blush', color: '#EBC5BF' },
  rose: { label: 'Rose', color: '#C9848A' },
  clay: { label: 'Clay', color: '#C5603F' },
  wine: { label: 'Wine', color: '#5E2530' },
  butter: { label: 'Butter', color: '#F5E3A8' },
  ochre: { label: 'Ochre', color: '#E0AF41' },
  sage: { label: 'Sage', color: '#B7C2A8' },
  moss: { label: 'Moss', color: '#7E9276' },
  forest: { label: 'Forest', color: '#23392F' },
  mist: { label: 'Mist', color: '#D5E1E8' },
  sky: { label: 'Sky', color: '#9DBDD8' },
  navy: { label: 'Navy', color: '#27405F' },
  lilac: { label: 'Lilac', color: '#CDC2DF' },
  stone: { label: 'Stone', color: '#D9D7D2' },
  slate: { label: 'Slate', color: '#585E66' },
  espresso: { label: 'Espresso', color: '#2B2118' },
  black: { label: 'Black', color: '#0E0E0E' },
} as const;

export type InkId = keyof typeof INKS;

// Object.keys widens its result to string[].
export const INK_IDS = Object.keys(INKS) as InkId[];
