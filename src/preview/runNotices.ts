import { RUN_NOTICE_ID, type RunNotices } from '../device/runNoticeTypes';
import { postNotification, withdrawNotification } from './notifications';

let shownRunId = '';
let openRun: ((runId: string) => void) | null = null;

export const runNotices: RunNotices = {
  async show(runId, notice) {
    shownRunId = runId;
    postNotification(RUN_NOTICE_ID, notice);
  },
  withdraw: async () => withdrawNotification(RUN_NOTICE_ID),
  onOpen: (listener) => void (openRun = listener),
};

/** Does what a tap on a lock screen would. */
export function tapNotification(id: string): void {
  withdrawNotification(id);
  if (id === RUN_NOTICE_ID) openRun?.(shownRunId);
}
