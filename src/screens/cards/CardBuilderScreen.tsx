import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardEditor } from '../../components/cards/CardEditor';
import { CardImage, shareCardImage } from '../../components/cards/CardImage';
import { Button, Failure, Loaded, Screen, Segmented, StateMessage } from '../../components/common';
import { CARD_KINDS, getCard } from '../../db/cards';
import { useAction } from '../../hooks/useAction';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useLastLoaded } from '../../hooks/useLastLoaded';
import type { ScreenProps } from '../../app/routes';
import { useSettings } from '../../stores/settings';
import { SPACE } from '../../theme';
import type { CardThemeName } from '../../theme/cardThemes';

export function CardBuilderScreen({ route, navigation }: ScreenProps<'CardBuilder'>): ReactElement {
  const subject = route.params;
  const { t } = useTranslation();
  const profileId = useSettings((settings) => settings.profileId);
  const [themeName, setThemeName] = useState<CardThemeName>('alpenglow');
  const chosen = useDbQuery(['card', profileId, subject], (db) => getCard(db, profileId, subject));
  const query = useLastLoaded(chosen);
  const image = useRef<View>(null);
  const sharing = useAction(() => shareCardImage(image, `${subject.kind}-${subject.dayKey}`));

  const footer = query.data && (
    <View style={styles.footer}>
      <Failure message={sharing.failure && t('cards.shareFailed')} />
      <Button
        icon="share-outline"
        label={t('cards.share')}
        isBusy={sharing.isBusy}
        // The card in view is still the one from before.
        disabled={chosen.isPending}
        onPress={() => sharing.run()}
      />
    </View>
  );

  return (
    <View style={styles.fill}>
      {query.data && <CardImage ref={image} content={query.data} themeName={themeName} />}
      <Screen title={t('cards.title')} footer={footer}>
        <Segmented
          label={t('cards.kindLabel')}
          choices={CARD_KINDS.map((value) => ({ value, label: t(`cards.kinds.${value}`) }))}
          value={subject.kind}
          onChange={(kind) => navigation.setParams({ kind })}
        />
        <Loaded query={query}>
          {(content) =>
            content ? (
              <CardEditor
                content={content}
                themeName={themeName}
                onChooseTheme={setThemeName}
                onChooseRun={(runId) => navigation.setParams({ runId })}
              />
            ) : (
              <StateMessage icon="snow-outline" title={t('cards.empty.title')} body={t('cards.empty.body')} />
            )
          }
        </Loaded>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
});
