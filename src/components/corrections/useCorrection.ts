import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../stores/toasts';

/** One of the rider's corrections, which says `done` once it is stored. */
export function useCorrection(correct: () => Promise<unknown>, done: string): { isBusy: boolean; onPress(): void } {
  const { t } = useTranslation();
  const { isBusy, run } = useAction(async () => {
    await correct().catch((error: unknown) => {
      showToast(t('corrections.failed'), 'bad');
      throw error;
    });
    showToast(done, 'good');
  });
  return { isBusy, onPress: () => run() };
}
