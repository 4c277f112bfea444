import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerAction } from '../../hooks/useServerAction';
import { useServerQuery } from '../../hooks/useServerQuery';
import { Button, Card, Failure, Section, Text } from '../common';

/** For Settings: the riders that this one has hidden from the boards, if there are any. */
export function HiddenRidersSection(): ReactElement | null {
  const { t } = useTranslation();
  const { data: riders = [] } = useServerQuery(['hiddenRiders'], (api) => api.listHiddenRiders());
  const show = useServerAction((api, profileId: string) => api.showRider(profileId));
  if (riders.length === 0) return null;
  return (
    <Section title={t('account.hiding.title')}>
      <Card>
        {riders.map(({ profileId, displayName }) => (
          <View key={profileId} style={styles.row}>
            <Text variant="label" style={styles.name}>
              {displayName}
            </Text>
            <Button label={t('account.hiding.show')} kind="bare" onPress={() => show.run(profileId)} />
          </View>
        ))}
        <Failure message={show.failure} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, name: { flex: 1 } });
