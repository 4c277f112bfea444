import { explainRun } from '@ski/engine';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rival } from '../../db/runComparisons';
import { useFormats } from '../../hooks/useFormats';
import { Card, Text } from '../common';
import { ShapeChart } from './ShapeChart';
import type { WindowViewProps } from './types';
import { WindowTable } from './WindowTable';

export function WindowSection({ rival, ...view }: WindowViewProps & { rival: Rival | null }): ReactElement {
  const { t } = useTranslation();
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
    <Card>
      {view.best.shape.length > 0 && (
        <ShapeChart gear={view.run} name={t('run.thisRun')} best={view.best} other={other} selection={view.selection} />
      )}
      <WindowTable {...view} />
      <Text variant="caption" tone="inkSoft">
        {t('run.window.rounded')}
      </Text>
    </Card>
  );
}
