import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { CardContent } from '../../db/cards';
import { useFormats } from '../../hooks/useFormats';
import { useRunName } from '../../hooks/useRunName';
import { RADIUS, themedStyles } from '../../theme';
import { CARD_GRID, CARD_THEME_NAMES, type CardThemeName } from '../../theme/cardThemes';
import { PickerField, Segmented, Sheet, Text, Touchable } from '../common';
import { ShareCard } from './ShareCard';

const CARD_SHAPE = CARD_GRID.width / CARD_GRID.height;
/** At this width the smallest print is 11 points high. */
const ENLARGED_WIDTH = 400;

interface CardEditorProps {
  content: CardContent;
  themeName: CardThemeName;
  onChooseTheme: (themeName: CardThemeName) => void;
  onChooseRun: (runId: string) => void;
}

/** The preview of a card, with its theme and its run to choose. */
export function CardEditor({ content, themeName, onChooseTheme, onChooseRun }: CardEditorProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const runName = useRunName();
  const [width, setWidth] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <View
        style={styles.stage}
        testID="card-preview"
        onLayout={({ nativeEvent: { layout } }) => setWidth(Math.min(layout.width, layout.height * CARD_SHAPE))}
      >
        {width > 0 && (
          <Touchable style={styles.preview} accessibilityHint={t('cards.enlarge')} onPress={() => setIsEnlarged(true)}>
            <ShareCard content={content} themeName={themeName} width={width} />
            <View style={styles.outline} />
          </Touchable>
        )}
      </View>
      {width < CARD_GRID.width && (
        <Text variant="caption" tone="inkSoft" centered aria-hidden>
          {t('cards.enlarge')}
        </Text>
      )}
      {isEnlarged && (
        <Sheet title={t('cards.preview')} onClose={() => setIsEnlarged(false)}>
          <ScrollView horizontal testID="card-enlarged">
            <ShareCard content={content} themeName={themeName} width={ENLARGED_WIDTH} />
          </ScrollView>
        </Sheet>
      )}
      <Segmented
        label={t('cards.themeLabel')}
        choices={CARD_THEME_NAMES.map((value) => ({ value, label: t(`cards.themes.${value}`) }))}
        value={themeName}
        onChange={onChooseTheme}
      />
      {content.kind === 'run' && content.dayRuns.length > 1 && (
        <PickerField
          isChip
          label={t('cards.kinds.run')}
          choices={content.dayRuns.map((run) => ({
            value: run.id,
            label: t(run.gRank === null ? 'cards.unscoredRunChoice' : 'cards.runChoice', {
              name: runName(run),
              gRank: formats.gRank(run.gRank),
              vertical: formats.vertical(run.verticalM).text,
            }),
          }))}
          value={content.leadRun.id}
          onChange={onChooseRun}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  // The card takes the room that the controls leave, so that both are in view on most phones.
  stage: { flexGrow: 1, minHeight: 230, alignItems: 'center', justifyContent: 'center' },
  preview: { position: 'absolute', borderRadius: RADIUS.card, overflow: 'hidden' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    pointerEvents: 'none',
  },
}));
