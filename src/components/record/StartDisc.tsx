import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RADIUS, themedStyles, usePalette } from '../../theme';
import { Text, Touchable } from '../common';

const DISC_SIZE = 132;

export function StartDisc({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  return (
    <Touchable testID="start" aria-label={t('record.start')} aria-busy={isBusy} style={styles.disc} onPress={onPress}>
      {isBusy ? (
        <ActivityIndicator size="large" color={palette.onBrand} />
      ) : (
        <Text variant="display" tone="onBrand" style={styles.label}>
          {t('record.start')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.brand,
    boxShadow: `0 0 0 10px ${palette.brand}29, 0 0 48px 10px ${palette.brand}66`,
  },
  label: { fontSize: 26, letterSpacing: 0.4, textTransform: 'uppercase' },
}));
