import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { Text } from '../common';
import { Note } from './RunNotes';
import type { WindowViewProps } from './types';

/** What kind of riding the best 8 were. */
export function WindowContext({ best: { context } }: Pick<WindowViewProps, 'best'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { degrees, seconds, turnNumber } = useTurnFormats();
  const { speedMps, slopeDeg, angleDeg, radiusM, isWiggle, isLinked, longestBreak } = context;
  const facts = [
    speedMps !== null && formats.speed(speedMps).text,
    slopeDeg !== null && t('run.context.slope', { slope: degrees(slopeDeg) }),
    angleDeg !== null && t('run.context.angle', { angle: degrees(angleDeg) }),
    radiusM !== null && t('run.context.radius', { radius: formats.vertical(radiusM).text }),
    t(isLinked ? 'run.context.linked' : 'run.context.unlinked'),
  ];
  return (
    <>
      <Text variant="caption" testID="window-context">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {isWiggle && <Note text={t('run.context.wiggle')} />}
      {longestBreak && (
        <Note
          text={t(longestBreak.isStop ? 'run.context.stop' : 'run.context.break', {
            duration: seconds(longestBreak.breakMs, 0),
            number: turnNumber(longestBreak.afterTurnIndex),
          })}
        />
      )}
    </>
  );
}
