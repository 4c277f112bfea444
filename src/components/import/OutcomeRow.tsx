import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addAnyway, canBeAddedAnyway } from '../../app/importStore';
import { useFormats } from '../../hooks/useFormats';
import { joinSentences } from '../../i18n/liftLine';
import { refusalText } from '../../i18n/refusalText';
import { reportError } from '../../device/crashReports';
import type { Outcome } from '../../services/import/outcomes';
import { SPACE, themedStyles } from '../../theme';
import { Button, Icon, Text, Touchable } from '../common';

const MARKS = {
  added: { name: 'checkmark-circle', tone: 'good' },
  restored: { name: 'checkmark-circle', tone: 'good' },
  skipped: { name: 'remove-circle-outline', tone: 'inkSoft' },
  refused: { name: 'alert-circle', tone: 'bad' },
} as const;

function describeAdded({ runCount, isPart }: Outcome & { kind: 'added' }, t: TFunction): string {
  if (runCount === 0) return t('files.added.practice');
  return t(isPart ? 'files.added.moreRuns' : 'files.added.runs', { count: runCount });
}

function describe(outcome: Outcome, t: TFunction): string {
  if (outcome.kind === 'skipped') return t(`files.skipped.${outcome.cause}`);
  if (outcome.kind === 'refused') return refusalText(t, outcome.cause, outcome.line);
  const replaced = outcome.replacedCount > 0 && t('files.added.replaced', { count: outcome.replacedCount });
  if (outcome.kind === 'added') return [describeAdded(outcome, t), replaced].filter(Boolean).join('\n');
  return joinSentences(
    t('files.added.restored', { count: outcome.runCount }),
    replaced,
    outcome.keptRunCount > 0 && t('files.added.kept', { count: outcome.keptRunCount }),
    outcome.damagedCount > 0 && t('files.added.damaged', { count: outcome.damagedCount }),
  );
}

/** What became of one day or file. An added day opens when it is tapped. */
export function OutcomeRow({ outcome, fileName }: { outcome: Outcome; fileName: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const source = outcome.path || fileName;
  const dayKey = 'dayKey' in outcome ? outcome.dayKey : null;
  const content = (
    <>
      <Icon {...MARKS[outcome.kind === 'restored' && outcome.damagedCount > 0 ? 'refused' : outcome.kind]} />
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={2}>
          {dayKey ? formats.day(dayKey) : source}
        </Text>
        <Text variant="caption">{describe(outcome, t)}</Text>
        {dayKey && (
          <Text variant="caption" tone="inkSoft" numberOfLines={1} ellipsizeMode="head">
            {source}
          </Text>
        )}
        {canBeAddedAnyway(outcome) && (
          <Button
            kind="bare"
            label={t('files.import.addAnyway')}
            style={styles.anyway}
            onPress={() => addAnyway(outcome).catch(reportError)}
          />
        )}
      </View>
    </>
  );
  const rowProps = { style: styles.row, testID: `import-${outcome.kind}` };
  if (outcome.kind !== 'added') return <View {...rowProps}>{content}</View>;
  return (
    <Touchable {...rowProps} onPress={() => navigate('DaySummary', { dayKey: outcome.dayKey })}>
      {content}
      <Icon name="chevron-forward" size={20} tone="inkSoft" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
  words: { flex: 1, gap: 2 },
  anyway: { alignSelf: 'flex-start', minHeight: 48, paddingHorizontal: 0 },
}));
