import type { TFunction } from 'i18next';
import type { Formats } from '../../i18n/formats';
import { STREAMS, type PocketReport, type Stream } from './report';

export interface ReportLine {
  title: string;
  value: string;
  /** Null where all is well. */
  remedy: string | null;
}

export interface ReportWords {
  isPassed: boolean;
  headline: string;
  detail: string;
  lines: ReportLine[];
}

function streamLine(report: PocketReport, stream: Stream, t: TFunction, formats: Formats): ReportLine {
  const { rateHz, verdict } = report.streams[stream];
  const isBatterySaver = stream === 'fixes' && report.isGpsOffWhenLocked;
  const rate = formats.number(rateHz, stream === 'motion' ? 0 : 1);
  return {
    title: t(`pocketTest.${stream}.title`),
    value: verdict === 'none' ? t('pocketTest.nothing') : t('pocketTest.rate', { rate }),
    remedy:
      verdict === 'good'
        ? null
        : t(isBatterySaver ? 'pocketTest.fixes.batterySaver' : `pocketTest.${stream}.${verdict}`),
  };
}

function turnsLine({ leftDeg, rightDeg, verdict }: PocketReport['turns'], t: TFunction, formats: Formats): ReportLine {
  const [first, second] = [leftDeg, rightDeg].map((angleDeg) =>
    t(`pocketTest.turns.${angleDeg > 0 ? 'left' : 'right'}`, { angle: formats.number(Math.abs(angleDeg)) }),
  );
  return {
    title: t('pocketTest.turns.title'),
    value: verdict === 'unmeasured' ? t('pocketTest.nothing') : t('pocketTest.turns.angles', { first, second }),
    remedy: verdict === 'good' ? null : t(`pocketTest.turns.${verdict}`),
  };
}

/** A phone without a barometer passes, since it can still ride. A test that was cut short judges nothing. */
export function wordsOf(report: PocketReport, t: TFunction, formats: Formats): ReportWords {
  const { isComplete, streams, turns, lockedMs } = report;
  if (!isComplete) {
    return {
      isPassed: false,
      headline: t('pocketTest.result.cutShort'),
      detail: t('pocketTest.result.cutShortHint'),
      lines: [],
    };
  }
  const isPassed = [streams.fixes, streams.motion, turns].every(({ verdict }) => verdict === 'good');
  return {
    isPassed,
    headline: t(`pocketTest.result.${isPassed ? 'passed' : 'failed'}`),
    detail: t('pocketTest.result.lockedFor', { duration: formats.elapsed(lockedMs) }),
    lines: [...STREAMS.map((stream) => streamLine(report, stream, t, formats)), turnsLine(turns, t, formats)],
  };
}

export function reportText(heading: string, { headline, detail, lines }: ReportWords): string {
  const results = lines.flatMap(({ title, value, remedy }) => [
    `${title}: ${value}`,
    ...(remedy ? [`  ${remedy}`] : []),
  ]);
  return [heading, headline, detail, '', ...results, ''].join('\n');
}
