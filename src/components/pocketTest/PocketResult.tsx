import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { APP_VERSION } from '../../config/about';
import { useAction } from '../../hooks/useAction';
import { useFormats } from '../../hooks/useFormats';
import type { PocketReport } from '../../services/pocketTest/report';
import { reportText, wordsOf, type ReportLine } from '../../services/pocketTest/reportWords';
import { shareText } from '../../services/shareFile';
import { SPACE, themedStyles } from '../../theme';
import { Button, Card, Failure, Icon, Text } from '../common';

function systemName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Model}, Android ${Platform.constants.Release}`;
  return Platform.OS === 'ios' ? `iOS ${Platform.Version}` : Platform.OS;
}

function Line({ title, value, remedy }: ReportLine): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line} accessible>
      <Icon name={remedy ? 'alert-circle' : 'checkmark-circle'} tone={remedy ? 'caution' : 'good'} />
      <View style={styles.words}>
        <View style={styles.figures}>
          <Text variant="label">{title}</Text>
          <Text variant="figureSmall">{value}</Text>
        </View>
        {remedy && (
          <Text variant="caption" tone="inkSoft">
            {remedy}
          </Text>
        )}
      </View>
    </View>
  );
}

export function PocketResult({ report, onAgain }: { report: PocketReport; onAgain(): void }): ReactElement {
  const { t } = useTranslation();
  const words = wordsOf(report, t, useFormats());
  const heading = t('pocketTest.reportHeading', { version: APP_VERSION, system: systemName() });
  const sharing = useAction(() => shareText('pocket-test.txt', 'text/plain', reportText(heading, words)));
  return (
    <>
      <View>
        <Text variant="display" role="alert">
          {words.headline}
        </Text>
        <Text tone="inkSoft">{words.detail}</Text>
      </View>
      {words.lines.length > 0 && (
        <>
          <Card testID="pocket-result">
            {words.lines.map((line) => (
              <Line key={line.title} {...line} />
            ))}
          </Card>
          <Failure message={sharing.failure} />
          <Button kind="secondary" icon="share-outline" label={t('pocketTest.share')} onPress={() => sharing.run()} />
        </>
      )}
      <Button kind={words.isPassed ? 'bare' : 'primary'} label={t('pocketTest.again')} onPress={onAgain} />
    </>
  );
}

const useStyles = themedStyles(() => ({
  line: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1, gap: 2, paddingTop: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
}));
