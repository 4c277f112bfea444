import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../components/common';
import { SeasonChange } from '../../components/history/SeasonChange';
import { SeasonTable } from '../../components/history/SeasonTable';
import { compareSeasons } from '../../db/seasons';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useLastLoaded } from '../../hooks/useLastLoaded';
import type { ScreenProps } from '../../app/routes';

export function CompareSeasonsScreen({ route }: ScreenProps<'CompareSeasons'>): ReactElement {
  const { t } = useTranslation();
  const [[seasonKey, otherSeasonKey], setChosen] = useState<[string, string?]>([route.params.seasonKey]);
  const query = useLastLoaded(
    useDbQuery(['compareSeasons', seasonKey, otherSeasonKey], (db) => compareSeasons(db, seasonKey, otherSeasonKey)),
  );
  return (
    <Screen title={t('history.compare.title')}>
      <Loaded query={query}>
        {(comparison) => (
          <>
            <SeasonChange comparison={comparison} />
            <SeasonTable comparison={comparison} onChoose={setChosen} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
