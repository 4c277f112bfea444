import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacySheet } from '../../components/about/PrivacySheet';
import { Button } from '../../components/common';
import { obstacleIn } from '../../services/permissionObstacle';
import { PermissionCard } from '../../components/onboarding/PermissionCard';
import { StepFrame } from '../../components/onboarding/StepFrame';
import { usePermissions } from '../../hooks/usePermissions';
import { useSettings } from '../../stores/settings';

function finish(): void {
  useSettings.setState({ isOnboarded: true });
}

/** After the first step, what the system allows decides the step, so a change in its settings moves the rider on. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const control = usePermissions();
  const [hasSeenPocket, setHasSeenPocket] = useState(false);
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);
  const { permissions, isLoading, isAsking, ask } = control;
  const obstacle = permissions && obstacleIn(permissions);

  if (!hasSeenPocket || isLoading) {
    return (
      <StepFrame step="pocket">
        <Button label={t('onboarding.pocket.action')} onPress={() => setHasSeenPocket(true)} />
        <Button label={t('about.privacy.title')} kind="bare" onPress={() => setIsPrivacyOpen(true)} />
        {isPrivacyOpen && <PrivacySheet onClose={() => setIsPrivacyOpen(false)} />}
      </StepFrame>
    );
  }
  // Between its two dialogs, location reads as allowed only while in use.
  if (obstacle && (obstacle.state === 'undetermined' || isAsking)) {
    return (
      <StepFrame step={obstacle.kind}>
        <Button label={t(`onboarding.${obstacle.kind}.action`)} isBusy={isAsking} onPress={() => ask(obstacle.kind)} />
        <Button label={t('onboarding.blocked.skip')} kind="bare" onPress={finish} />
      </StepFrame>
    );
  }
  if (obstacle) {
    return (
      <StepFrame step={obstacle.kind} blocker={<PermissionCard obstacle={obstacle} control={control} />}>
        <Button label={t('onboarding.blocked.skip')} kind="bare" onPress={finish} />
      </StepFrame>
    );
  }
  return (
    <StepFrame step="notifications">
      {permissions?.notifications === 'undetermined' ? (
        <>
          <Button
            label={t('onboarding.notifications.action')}
            isBusy={isAsking}
            onPress={() => ask('notifications').then(finish)}
          />
          <Button label={t('onboarding.notifications.decline')} kind="bare" onPress={finish} />
        </>
      ) : (
        <Button label={t('onboarding.finish')} onPress={finish} />
      )}
    </StepFrame>
  );
}
