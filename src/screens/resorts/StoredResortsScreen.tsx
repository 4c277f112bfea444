import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Loaded, Screen, Text } from '../../components/common';
import { AddResortSheet } from '../../components/resorts/AddResortSheet';
import { ForgetResorts } from '../../components/resorts/ForgetResorts';
import { StoredMapRow } from '../../components/resorts/StoredMapRow';
import { listStoredMaps } from '../../db/resortMaps';
import { useDbQuery } from '../../hooks/useDbQuery';
import type { ScreenProps } from '../../app/routes';

export function StoredResortsScreen({ navigation }: ScreenProps<'StoredResorts'>): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const query = useDbQuery(['storedMaps'], listStoredMaps);
  return (
    <Screen title={t('mountain.stored.title')}>
      <Text tone="inkSoft">{t('mountain.stored.intro')}</Text>
      <Button icon="download-outline" label={t('mountain.stored.add')} onPress={() => setIsAdding(true)} />
      <Loaded query={query}>
        {(maps) => (
          <>
            {maps.length > 0 && (
              <Card>
                {maps.map((stored) => (
                  <StoredMapRow
                    key={stored.resortId}
                    stored={stored}
                    onOpen={() => navigation.navigate('ResortMap', { name: stored.name, corners: stored.corners })}
                  />
                ))}
              </Card>
            )}
            <ForgetResorts hasMaps={maps.length > 0} />
          </>
        )}
      </Loaded>
      {isAdding && <AddResortSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
