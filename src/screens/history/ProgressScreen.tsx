import { WINDOW_TURNS } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen, StateMessage } from '../../components/common';
import { SeasonChange } from '../../components/history/SeasonChange';
import { SeasonProgress } from '../../components/history/SeasonProgress';
import { SeasonTrends } from '../../components/history/SeasonTrends';
import { getProgress } from '../../db/progress';
import { useDbQuery } from '../../hooks/useDbQuery';
import type { ScreenProps } from '../../app/routes';

export function ProgressScreen({ route, navigation }: ScreenProps<'Progress'>): ReactElement {
  const { seasonKey } = route.params;
  const { t } = useTranslation();
  const query = useDbQuery(['progress', seasonKey], (db) => getProgress(db, seasonKey));
  return (
    <Screen title={t('history.progress.title')} subtitle={t('history.seasonName', { season: seasonKey })}>
      <Loaded query={query}>
        {(progress) =>
          progress.runs.length === 0 ? (
            <StateMessage
              icon="trending-up"
              title={t('history.progress.emptyTitle')}
              body={t('history.progress.emptyBody', { turns: WINDOW_TURNS })}
            />
          ) : (
            <>
              <SeasonChange comparison={progress.sinceLastSeason} />
              <SeasonTrends seasonKey={seasonKey} typicalTrend={progress.typicalTrend} />
              <SeasonProgress progress={progress} onOpenRun={(runId) => navigation.navigate('RunDetail', { runId })} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
