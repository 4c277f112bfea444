import { useNavigation } from '@react-navigation/native';
import type { BoardQuery, BoardRow } from '@ski/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '../../stores/settings';
import { SPACE, themedStyles } from '../../theme';
import { Button, Text } from '../common';
import { whyAbsent, type Absence } from '../../services/boardRules';
import { RiderRow } from './RiderRow';

const MENDED_IN_SETTINGS: Absence[] = ['hidden', 'noBirthYear', 'noCountry'];

interface OwnStandingProps {
  own: BoardRow | null;
  /** The operator has taken the rider off all boards. */
  isBarred: boolean;
  query: BoardQuery;
  /** When the board was fetched. */
  now: number;
  onPress: (row: BoardRow) => void;
}

/** Pinned under the board: the rider's row with its true rank, or why there is none. */
export function OwnStanding({ own, isBarred, query, now, onPress }: OwnStandingProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const absence = useSettings((profile) => whyAbsent(profile, query, now));
  if (own) {
    return <RiderRow row={own} metric={query.metric} isOwn onPress={onPress} style={styles.pinned} testID="own-row" />;
  }
  return (
    <View style={styles.absent}>
      <Text variant="caption" tone="inkSoft" style={styles.reason} testID="own-absence">
        {t(`boards.absence.${isBarred ? 'barred' : absence}`)}
      </Text>
      {!isBarred && MENDED_IN_SETTINGS.includes(absence) && (
        <Button label={t('common.tabs.settings')} kind="bare" onPress={() => navigation.navigate('SettingsTab')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pinned: { borderTopWidth: 2, borderBottomWidth: 0, borderColor: palette.brand },
  absent: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  reason: { flex: 1, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
}));
