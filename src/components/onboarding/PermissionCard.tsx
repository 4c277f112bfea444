import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermissions, type PermissionsControl } from '../../hooks/usePermissions';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Button, Card, Icon, Text } from '../common';
import { obstacleIn, type Obstacle } from '../../services/permissionObstacle';
import { SYSTEM } from './system';

const ICONS = { location: 'navigate', motion: 'pulse' } as const;

interface PermissionCardProps {
  obstacle: Obstacle;
  control: PermissionsControl;
}

/** Says why nothing can be recorded, and leads to the one place where that can be changed. */
export function PermissionCard({ obstacle: { kind, state }, control }: PermissionCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const problem = state === 'whileInUse' || state === 'approximate' ? state : kind;
  return (
    <Card testID="permission-card" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.disc}>
          <Icon name={ICONS[kind]} size={22} tone="brandInk" />
        </View>
        <Text variant="heading" role="alert" style={styles.title}>
          {t(`onboarding.blocked.${problem}.title`)}
        </Text>
      </View>
      {/* Google Play requires that the app says what location is for before the system asks. */}
      <Text tone="inkSoft">
        {t(state === 'undetermined' ? `onboarding.${kind}.body` : `onboarding.blocked.${problem}.body`)}
      </Text>
      {state === 'undetermined' ? (
        // The system's settings do not list a permission that was never asked for.
        <Button label={t(`onboarding.${kind}.action`)} isBusy={control.isAsking} onPress={() => control.ask(kind)} />
      ) : (
        <>
          <Text variant="label" style={styles.path}>
            {t(`onboarding.blocked.${problem}.${SYSTEM}`)}
          </Text>
          <Button label={t('onboarding.blocked.openSettings')} onPress={control.openSettings} />
        </>
      )}
    </Card>
  );
}

/** Shows the card in place of its children for as long as recording is not allowed. */
export function PermissionGate({ children, belowCard }: { children: ReactNode; belowCard?: ReactNode }): ReactNode {
  const control = usePermissions();
  if (control.isLoading) return null;
  const obstacle = control.permissions && obstacleIn(control.permissions);
  if (!obstacle) return children;
  return (
    <>
      <PermissionCard obstacle={obstacle} control={control} />
      {belowCard}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { marginBottom: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.brandTint,
  },
  path: { padding: SPACE.md, borderRadius: RADIUS.md, backgroundColor: palette.inset, overflow: 'hidden' },
}));
