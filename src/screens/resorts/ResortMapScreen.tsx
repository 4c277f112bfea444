import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/common';
import { RouteMap, type MapLine } from '../../components/map';
import type { ScreenProps } from '../../app/routes';

const NO_ROUTES: MapLine[] = [];

export function ResortMapScreen({ route }: ScreenProps<'ResortMap'>): ReactElement {
  const { t } = useTranslation();
  const { name, corners } = route.params;
  return (
    <Screen title={name} scrolls={false}>
      <RouteMap
        isInteractive
        label={t('mountain.stored.mapLabel', { name })}
        lines={NO_ROUTES}
        fitTo={corners}
        style={styles.map}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
