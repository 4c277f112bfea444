import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles, useHasLargeText } from '../../theme';
import { Icon, Text, Touchable } from '../common';

interface SeasonLinksProps {
  seasonKey: string;
  /** Any day of the season. */
  dayKey: string;
}

/** The ways from a season into its progress, its comparison and its card. */
export function SeasonLinks({ seasonKey, dayKey }: SeasonLinksProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasLargeText = useHasLargeText();
  const links = [
    { icon: 'trending-up', label: t('history.progress.title'), open: () => navigate('Progress', { seasonKey }) },
    {
      icon: 'swap-horizontal',
      label: t('history.compare.title'),
      open: () => navigate('CompareSeasons', { seasonKey }),
    },
    {
      icon: 'share-outline',
      label: t('history.seasonCard'),
      open: () => navigate('CardBuilder', { kind: 'season', dayKey }),
    },
  ] as const;
  return (
    <View style={[styles.links, hasLargeText && styles.stacked]}>
      {links.map(({ icon, label, open }) => (
        <Touchable key={icon} style={styles.link} onPress={open}>
          <Icon name={icon} size={20} tone="brandInk" />
          <Text variant="caption" centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  links: { flexDirection: 'row', gap: SPACE.sm },
  stacked: { flexDirection: 'column' },
  link: {
    minWidth: 84,
    justifyContent: 'center',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: palette.inset,
  },
}));
