import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '../device/crashReports';
import { RidersApiError } from '../services/ridersApiError';

interface Action<Input> {
  run(input: Input): void;
  isBusy: boolean;
  /** Why the last try failed, in words for the rider. */
  failure: string | undefined;
}

/** Something that the rider asks for, which takes a moment and can fail. */
export function useAction<Input = void>(work: (input: Input) => Promise<void>): Action<Input> {
  const { t } = useTranslation();
  // A second tap can land before the next render has made the button busy.
  const isRunning = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: work,
    // By default it would keep the typed password for minutes.
    gcTime: 0,
    onError: (cause) => cause instanceof RidersApiError || reportError(cause),
    onSettled: () => void (isRunning.current = false),
  });
  function run(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }
  const failure = error instanceof RidersApiError ? t(`account.failure.${error.code}`) : t('common.saveFailed');
  return { run, isBusy: isPending, failure: error ? failure : undefined };
}
