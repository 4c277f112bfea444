import type { Equipment, Stance } from '@ski/contract';
import type { TurnSide } from '@ski/engine';
import type { TFunction } from 'i18next';
import type { Formats } from './formats';

/** What a run was ridden on. Null where that is not known. */
export interface RunGear {
  equipment: Equipment | null;
  stance: Stance | null;
}

/** With the left foot forward, a turn to the left is ridden on the heel edge. */
const EDGES = {
  regular: { left: 'heel', right: 'toe' },
  goofy: { left: 'toe', right: 'heel' },
} as const;

export function sideOn(gear: RunGear | null, direction: TurnSide): TurnSide | 'heel' | 'toe' {
  return gear?.equipment === 'snowboard' && gear.stance ? EDGES[gear.stance][direction] : direction;
}

export interface TurnFormats {
  g(latG: number, decimals?: number): string;
  seconds(durationMs: number, decimals?: number): string;
  degrees(angleDeg: number): string;
  /** Turns are numbered from 1. */
  turnNumber(index: number): string;
  /** Heelside or toeside on a snowboard whose stance is known, and otherwise left or right. */
  side(direction: TurnSide, form?: 'side' | 'sideInSentence' | 'sideLetter'): string;
}

export function createTurnFormats(t: TFunction, { number }: Formats, gear: RunGear | null): TurnFormats {
  return {
    g: (latG, decimals = 2) => t('run.g', { value: number(latG, decimals) }),
    seconds: (durationMs, decimals = 1) => t('run.seconds', { value: number(durationMs / 1000, decimals) }),
    degrees: (angleDeg) => t('run.degrees', { value: number(angleDeg) }),
    turnNumber: (index) => number(index + 1),
    side: (direction, form = 'side') => t(`run.${form}.${sideOn(gear, direction)}`),
  };
}
