import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme';

/** Gives a list that fills a screen the gutter and spacing of a scrolling `Screen`. */
export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm, paddingBottom: SPACE.xxxl },
  header: { gap: SPACE.lg },
  footer: { gap: SPACE.lg, marginTop: SPACE.lg },
});

/** Left on, FlashList would put a new first row above the top of the screen. */
export const SHOWS_NEW_ROWS = { disabled: true } as const;
