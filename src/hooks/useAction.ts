import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { reportError } from '../services/crashReports';
import { ApiError } from '../services/ridersApiError';

interface Action<Input> {
  run(input: Input): void;
  isBusy: boolean;
  /** Why the last try failed, in words for the rider. */
  failure: string | undefined;
}

/** Something that the rider asks for, which takes a moment and can fail. */
export function useAction<Input = void>(work: (input: Input) => Promise<void>): Action<Input> {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: work,
    // By default it would keep the typed password for minutes.
    gcTime: 0,
    onError: (cause) => cause instanceof ApiError || reportError(cause),
  });
  const failure = error instanceof ApiError ? t(`account.failure.${error.code}`) : t('common.saveFailed');
  return { run: (input) => isPending || mutate(input), isBusy: isPending, failure: error ? failure : undefined };
}
