import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Rival } from '../../db/runComparisons';
import { PisteList } from '../pistes/PisteList';
import { PisteRecordsCard } from '../pistes/PisteRecordsCard';
import { Disclosure } from './Disclosure';
import { ProfileSection } from './ProfileSection';
import { RecordingSection } from './RecordingSection';
import type { RunViewProps } from './types';
import { TypicalTurnSection } from './TypicalTurnSection';
import { WholeRunSection } from './WholeRunSection';
import { WindowSection } from './WindowSection';

/** The rest of the analysis, each part behind a tap. */
export function MoreAnalysis({ rival, ...view }: RunViewProps & { rival: Rival | null }): ReactElement {
  const { t } = useTranslation();
  const { run, analysis } = view;
  const best = analysis.window;
  return (
    <View>
      {run.turns.length > 0 && (
        <Disclosure icon="analytics-outline" title={t('run.typical.title')}>
          <TypicalTurnSection {...view} rival={rival} />
        </Disclosure>
      )}
      {best && (
        <Disclosure icon="list-outline" title={t('run.window.title')}>
          <WindowSection {...view} best={best} rival={rival} />
        </Disclosure>
      )}
      {(best || run.points.length > 0) && (
        <Disclosure icon="trending-down-outline" title={t('run.wholeRun.title')}>
          {best && <WholeRunSection {...view} best={best} />}
          {run.points.length > 0 && <ProfileSection {...view} />}
        </Disclosure>
      )}
      {Boolean(run.pistes?.length) && (
        <Disclosure icon="trail-sign-outline" title={t('mountain.pistes')}>
          <PisteList {...view} />
          <PisteRecordsCard run={run} />
        </Disclosure>
      )}
      <RecordingSection {...view} />
    </View>
  );
}
