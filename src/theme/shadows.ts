import type { ViewStyle } from 'react-native';

/** Lifts bars, menus and panels that float over content. */
export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.18)' };
