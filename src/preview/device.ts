import { appDatabase } from '../db/appDatabase';
import type { Device, SampleListener } from '../device/types';
import { postNotification, withdrawNotification } from './notifications';
import { Player } from './player';
import { startWalk, stopWalk } from './pocketWalk';
import { firstFixOf } from './scripts';
import { BATTERY_LEVELS, previewNow, usePreview } from './store';
import { currentPermissions, loadPermissions, requestPermission } from './systemSettings';

const POSITION_EVERY_MS = 2000;

let listener: SampleListener | undefined;

const player = new Player(appDatabase, async (samples) => {
  const hasMotion = currentPermissions().motion === 'granted';
  await listener?.onSamples(hasMotion ? samples : { fixes: samples.fixes });
});

usePreview.subscribe(({ permissions, playback }, before) => {
  const isRevoked = before.permissions?.location === 'granted' && permissions?.location !== 'granted';
  if (isRevoked && playback !== 'held') void listener?.onLocationDenied();
});

export const previewDevice: Device = {
  now: previewNow,

  getPermissions: loadPermissions,
  requestPermission,
  async openSettings() {
    usePreview.setState({ isSheetOpen: true });
  },

  setSampleListener(newListener) {
    listener = newListener;
  },
  prepareSession: () => player.prepare(),
  keepClockFrom: () => undefined,
  async startSampling(rateHz) {
    player.rateHz = rateHz;
    player.play();
  },
  async setMotionRate(rateHz) {
    player.rateHz = rateHz;
  },
  stopSampling: () => player.hold(),
  watchPosition(onFix) {
    function report(): void {
      const { location } = currentPermissions();
      const fix = firstFixOf(usePreview.getState().source);
      if (location !== 'denied' && location !== 'undetermined') onFix({ ...fix, t: previewNow() });
    }
    report();
    const timer = setInterval(report, POSITION_EVERY_MS);
    return () => clearInterval(timer);
  },

  startPocketTest: startWalk,
  stopPocketTest: stopWalk,

  getBatteryLevel: async () => BATTERY_LEVELS[usePreview.getState().battery],
  isGpsOffWhenLocked: async () => usePreview.getState().battery === 'saver',

  async notify(id, notice, delayMs) {
    if (currentPermissions().notifications === 'granted') postNotification(id, notice, delayMs);
  },
  cancelNotification: async (id) => withdrawNotification(id),
};
