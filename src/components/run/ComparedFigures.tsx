import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { Card, Section } from '../common';
import type { ComparedRun } from './ComparedScores';
import { ShapeChart } from './ShapeChart';
import { useAverageRows } from './useAverageRows';
import { VersusNames, VersusRows } from './VersusRows';

/** Both traces, then the best 8 and the whole runs figure by figure. */
export function ComparedFigures({ first, second }: Record<'first' | 'second', ComparedRun>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const averageRows = useAverageRows();
  const names = [first.role, second.role] as const;
  const columns = { names, tones: ['brand', 'ink'] } as const;
  const points = formats.gRank;
  return (
    <>
      {first.best && first.best.shape.length > 0 && (
        <Section title={t('run.compare.shape')}>
          <Card>
            <ShapeChart
              gear={first.run}
              name={first.role}
              best={first.best}
              other={second.best && { name: second.role, best: second.best }}
            />
          </Card>
        </Section>
      )}
      <Section title={t('run.best8')}>
        <Card>
          <VersusNames names={names} />
          <VersusRows
            {...columns}
            subjects={[first.best?.breakdown ?? null, second.best?.breakdown ?? null]}
            rows={[
              { label: t('run.compare.gForce'), read: (parts) => parts.gForce, format: points },
              { label: t('run.compare.rhythm'), read: (parts) => parts.rhythm, format: points },
              { label: t('run.compare.variation'), read: (parts) => parts.variation, format: points },
            ]}
          />
          <VersusRows
            {...columns}
            subjects={[first.best?.averages ?? null, second.best?.averages ?? null]}
            rows={averageRows}
          />
        </Card>
      </Section>
      <Section title={t('run.map.wholeRun')}>
        <Card>
          <VersusNames names={names} />
          <VersusRows
            {...columns}
            subjects={[first.best?.wholeRun ?? null, second.best?.wholeRun ?? null]}
            rows={[
              { label: t('run.wholeRun.median'), read: (whole) => whole.medianScore, format: points },
              { label: t('run.wholeRun.rate'), read: (whole) => whole.turnsPerMinute, format: formats.number },
            ]}
          />
          <VersusRows
            {...columns}
            subjects={[first.run, second.run]}
            rows={[
              { label: t('common.turns'), read: (run) => run.turnCount, format: formats.number },
              {
                label: t('common.distance'),
                read: (run) => run.distanceM,
                format: (distanceM) => formats.distance(distanceM).text,
              },
              {
                label: t('common.vertical'),
                read: (run) => run.verticalM,
                format: (verticalM) => formats.vertical(verticalM).text,
              },
              {
                label: t('common.maxSpeed'),
                read: (run) => run.maxSpeedMs,
                format: (speedMps) => formats.speed(speedMps).text,
              },
            ]}
          />
        </Card>
      </Section>
    </>
  );
}
