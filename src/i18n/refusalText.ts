import type { RefusalCode } from '@ski/ride-files';
import type { TFunction } from 'i18next';

/** Why a file was refused, with its line where one is at fault. */
export function refusalText(t: TFunction, code: RefusalCode | 'newerBackup' | 'failed', line: number | null): string {
  const cause = t(`files.refused.${code}`);
  return line === null ? cause : t('files.atLine', { line, cause });
}
