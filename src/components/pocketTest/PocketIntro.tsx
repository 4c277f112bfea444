import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecording } from '../../app/recordingStore';
import { usePermissions } from '../../hooks/usePermissions';
import { SPACE, themedStyles } from '../../theme';
import { Button, Card, Icon, Text } from '../common';
import { PermissionGate } from '../onboarding/PermissionCard';
import { NotificationsOff } from '../settings/NotificationsOff';

const STEPS = [
  ['lock', 'lock-closed'],
  ['left', 'arrow-undo'],
  ['right', 'arrow-redo'],
  ['done', 'flag'],
] as const;

export function PocketIntro({ onStart }: { onStart(): void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isSessionOpen = useRecording(({ session }) => session !== null);
  const canNotify = usePermissions().permissions?.notifications === 'granted';
  return (
    <>
      <Text variant="display">{t('pocketTest.intro.title')}</Text>
      <Text tone="inkSoft">{t('pocketTest.intro.body')}</Text>
      <Card>
        {STEPS.map(([step, icon]) => (
          <View key={step} style={styles.step}>
            <Icon name={icon} size={20} tone="brandInk" />
            <Text style={styles.words}>{t(`pocketTest.intro.${step}`)}</Text>
          </View>
        ))}
      </Card>
      <PermissionGate>
        <NotificationsOff why={t('pocketTest.needsNotifications')} />
        {isSessionOpen && <Text centered>{t('pocketTest.isRecording')}</Text>}
        <Button label={t('pocketTest.start')} disabled={isSessionOpen || !canNotify} onPress={onStart} />
      </PermissionGate>
    </>
  );
}

const useStyles = themedStyles(() => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
}));
