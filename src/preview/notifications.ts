import type { Notice } from '../device/types';
import { previewNow, usePreview } from './store';

export function postNotification(id: string, notice: Notice, delayMs?: number): void {
  const dueT = delayMs === undefined ? null : previewNow() + delayMs;
  usePreview.setState(({ notifications }) => ({ notifications: { ...notifications, [id]: { ...notice, dueT } } }));
}

export function withdrawNotification(id: string): void {
  const { [id]: withdrawn, ...notifications } = usePreview.getState().notifications;
  if (withdrawn) usePreview.setState({ notifications });
}

export function showDueNotifications(): void {
  for (const [id, { dueT, ...notice }] of Object.entries(usePreview.getState().notifications)) {
    if (dueT !== null && dueT <= previewNow()) postNotification(id, notice);
  }
}
