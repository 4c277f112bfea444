// The preview's stand-in for the phone's own settings.
import type { Permissions } from '../device/types';
import { loadSettings, useSettings } from '../stores/settings';
import { usePreview, type PreviewState } from './store';

/** Onboarding cannot have been passed without them, so a rider who is through it starts with all granted. */
export function currentPermissions(): Permissions {
  const state = useSettings.getState().isOnboarded ? 'granted' : 'undetermined';
  return usePreview.getState().permissions ?? { location: state, motion: state, notifications: state };
}

export async function loadPermissions(): Promise<Permissions> {
  await loadSettings();
  const permissions = currentPermissions();
  if (!usePreview.getState().permissions) usePreview.setState({ permissions });
  return permissions;
}

/** As on a phone, a rider who has said no is not asked again. */
export async function requestPermission(kind: keyof Permissions): Promise<void> {
  const permissions = await loadPermissions();
  if (permissions[kind] === 'undetermined') usePreview.setState({ permissions: { ...permissions, [kind]: 'granted' } });
}

export function changeSystemSetting(change: Partial<Pick<PreviewState, 'permissions' | 'battery'>>): void {
  usePreview.setState(change);
  // The app looks again when it comes back to the front, as it would from the phone's settings.
  document.dispatchEvent(new Event('visibilitychange'));
}
