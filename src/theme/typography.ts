import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import type { TextStyle } from 'react-native';

export const INTERFACE_FONTS = { PlayfairDisplay_600SemiBold };

export const HEADLINE_STYLE: TextStyle = {
  fontFamily: 'PlayfairDisplay_600SemiBold',
  fontVariant: ['lining-nums'],
};
