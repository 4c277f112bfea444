import { useNavigation } from '@react-navigation/native';
import { explainRun } from '@ski/engine';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rival } from '../../db/runComparisons';
import { useFormats } from '../../hooks/useFormats';
import { Button, Card, Section } from '../common';
import { ShapeChart } from './ShapeChart';
import type { WindowViewProps } from './types';
import { WindowTable } from './WindowTable';

export function WindowSection({ rival, ...view }: WindowViewProps & { rival: Rival | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const rivalBest = useMemo(() => rival && explainRun(rival.run).window, [rival]);
  const other = rival &&
    rivalBest && {
      best: rivalBest,
      name: t('run.window.rival', {
        name: t(`run.${rival.standing}`),
        gRank: formats.gRank(rival.run.gRank),
      }),
    };
  return (
    <Section title={t('run.window.title')}>
      <Card>
        {view.best.shape.length > 0 && (
          <ShapeChart name={t('run.thisRun')} best={view.best} other={other} selection={view.selection} />
        )}
        <WindowTable {...view} />
      </Card>
      {rival && (
        <Button
          kind="secondary"
          icon="git-compare-outline"
          label={t('run.actions.compare')}
          onPress={() => navigation.navigate('CompareRuns', { runId: view.run.id })}
        />
      )}
    </Section>
  );
}
