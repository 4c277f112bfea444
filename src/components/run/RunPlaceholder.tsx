import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen, StateMessage } from '../common';

/** The screen of a run that is loading, could not be read or has been deleted. */
export function RunPlaceholder({ title, query }: { title: string; query: UseQueryResult<unknown> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <Loaded query={query}>
        {() => <StateMessage icon="trash-outline" title={t('run.gone.title')} body={t('run.gone.body')} />}
      </Loaded>
    </Screen>
  );
}
