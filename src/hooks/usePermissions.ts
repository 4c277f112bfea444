import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { device } from '../app/device';
import type { Permissions } from '../device/types';
import { reportError } from '../device/crashReports';

export interface PermissionsControl {
  /** Undefined until the system has answered, or if it cannot. */
  permissions: Permissions | undefined;
  isLoading: boolean;
  /** A system dialog is up, so the answers are not final. */
  isAsking: boolean;
  /** Never rejects. */
  ask(kind: keyof Permissions): Promise<void>;
  openSettings(): void;
}

/** What the system allows, read again whenever the app comes back to the front. */
export function usePermissions(): PermissionsControl {
  const { data, isPending, refetch } = useQuery({ queryKey: ['permissions'], queryFn: device.getPermissions });
  const asking = useMutation({
    mutationFn: (kind: keyof Permissions) => device.requestPermission(kind).catch(reportError),
    onSettled: () => refetch(),
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refetch());
    return () => subscription.remove();
  }, [refetch]);
  return {
    permissions: data,
    isLoading: isPending,
    isAsking: asking.isPending,
    ask: asking.mutateAsync,
    openSettings: () => void device.openSettings().catch(reportError),
  };
}
