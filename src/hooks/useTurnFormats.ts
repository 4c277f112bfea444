import type { TurnSide } from '@ski/engine';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../stores/settings';
import { useFormats } from './useFormats';

/** With the left foot forward, a turn to the left is ridden on the heel edge. */
const SIDES = {
  ski: { left: 'left', right: 'right' },
  regular: { left: 'heel', right: 'toe' },
  goofy: { left: 'toe', right: 'heel' },
} as const;

interface TurnFormats {
  g(latG: number, decimals?: number): string;
  seconds(durationMs: number, decimals?: number): string;
  /** Turns are numbered from 1. */
  turnNumber(index: number): string;
  /** Left or right on skis, and heelside or toeside on a snowboard. */
  side(direction: TurnSide, form?: 'side' | 'sideInSentence' | 'sideLetter'): string;
}

export function useTurnFormats(): TurnFormats {
  const { t } = useTranslation();
  const { number } = useFormats();
  const sides = useSettings(({ equipment, stance }) => SIDES[equipment === 'ski' ? equipment : stance]);
  return {
    g: (latG, decimals = 2) => t('run.g', { value: number(latG, decimals) }),
    seconds: (durationMs, decimals = 1) => t('run.seconds', { value: number(durationMs / 1000, decimals) }),
    turnNumber: (index) => number(index + 1),
    side: (direction, form = 'side') => t(`run.${form}.${sides[direction]}`),
  };
}
