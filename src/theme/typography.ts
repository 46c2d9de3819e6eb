import { GreatVibes_400Regular } from '@expo-google-fonts/great-vibes/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import type { TextStyle } from 'react-native';

/** Loaded at launch; each key is a `fontFamily`. */
export const INTERFACE_FONTS = {
  GreatVibes_400Regular,
  Montserrat_500Medium,
  PlayfairDisplay_600SemiBold,
};

export const HEADLINE_STYLE: TextStyle = {
  fontFamily: 'PlayfairDisplay_600SemiBold',
  fontVariant: ['lining-nums'],
};
