import type { ReactElement, RefObject } from 'react';
import { PixelRatio, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { CardContent } from '../../db/cards';
import { shareImage } from '../../services/shareFile';
import { CARD_GRID, type CardThemeName } from '../../theme/cardThemes';
import { ShareCard } from './ShareCard';

const WIDTH_PX = 1080;
const HEIGHT_PX = (WIDTH_PX * CARD_GRID.height) / CARD_GRID.width;

interface CardImageProps {
  ref: RefObject<View | null>;
  content: CardContent;
  themeName: CardThemeName;
}

/** The card at the exact pixel size of its PNG, since a capture of the preview would be enlarged and blurred. Cover it. */
export function CardImage({ ref, ...card }: CardImageProps): ReactElement {
  const { scale } = useWindowDimensions();
  return (
    <View style={styles.frame} aria-hidden>
      <View ref={ref} collapsable={false} style={styles.card} testID="card-image">
        <ShareCard {...card} width={WIDTH_PX / scale} />
      </View>
    </View>
  );
}

/** Hands a mounted `CardImage` to the share sheet. */
export async function shareCardImage(ref: CardImageProps['ref'], fileStem: string): Promise<void> {
  // view-shot reads the size as points on iOS, and as pixels elsewhere.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const uri = await captureRef(ref, {
    format: 'png',
    result: Platform.OS === 'web' ? 'data-uri' : 'tmpfile',
    width: WIDTH_PX / pixelsPerUnit,
    height: HEIGHT_PX / pixelsPerUnit,
  });
  try {
    await shareImage(`${fileStem}.png`, uri);
  } finally {
    releaseCapture(uri);
  }
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  card: { position: 'absolute' },
});
