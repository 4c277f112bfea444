import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Warning } from '../../recorder/types';
import { SPACE, themedStyles } from '../../theme';
import { Card, Icon, Text, type IconName } from '../common';

const ICONS: Record<Warning, IconName> = {
  saveFailed: 'alert-circle',
  lowSpace: 'save-outline',
  samplesLost: 'cut-outline',
  permission: 'location',
  batterySaver: 'battery-half',
  motionPermission: 'pulse',
  noFix: 'navigate-outline',
  noMotion: 'pulse',
  lowBattery: 'battery-dead',
};

export function WarningCard({ warning }: { warning: Warning }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Card style={styles.card} role="alert" accessible aria-live="polite" testID={`warning-${warning}`}>
      <Icon name={ICONS[warning]} tone="caution" />
      <View style={styles.words}>
        <Text variant="label">{t(`record.notice.${warning}.title`)}</Text>
        <Text variant="caption" tone="inkSoft">
          {t(`record.notice.${warning}.body`)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flexDirection: 'row', padding: SPACE.md, borderColor: palette.caution },
  words: { flex: 1, gap: 2 },
}));
