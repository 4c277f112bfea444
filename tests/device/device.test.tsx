import { settle } from '../support/fakePhone';
import { answer, launch, NO_READINGS, SYSTEMS, type NativePhone } from './nativePhone';
import { deviceMotionOf, locationOf } from './payloads';

const NOTICE = { title: 'Title', body: 'Body' };
const FIX = { t: 1000, lat: 46, lon: 8, altM: null, hAccM: 5, vAccM: null, speedMs: null, courseDeg: null };
const AT_REST = [0, 0, 0, 9.8, 0, 0, 0, 1, 0, 0, 0];

function listenTo({ device }: NativePhone) {
  const onSamples = jest.fn(async (_samples) => undefined);
  device.setSampleListener({ onSamples, onLocationDenied: async () => undefined });
  return onSamples;
}

describe('permissions', () => {
  const full = answer('granted', { ios: { accuracy: 'full' } });
  const fine = answer('granted', { android: { accuracy: 'fine' } });

  test.each([
    ['ios', 'undetermined', answer('undetermined', { ios: { accuracy: 'reduced' } }), 'undetermined'],
    ['ios', 'denied', answer('denied', { ios: { accuracy: 'full' } }), 'denied'],
    ['ios', 'approximate', answer('granted', { ios: { accuracy: 'reduced' } }), 'granted'],
    ['ios', 'whileInUse', full, 'undetermined'],
    ['ios', 'granted', full, 'granted'],
    ['android', 'approximate', answer('granted', { android: { accuracy: 'coarse' } }), 'granted'],
    ['android', 'whileInUse', fine, 'denied'],
    ['android', 'granted', fine, 'granted'],
  ] as const)('location on %s reads as %s', async (system, location, foreground, background) => {
    const { device, state } = launch(system);
    Object.assign(state, { foreground, background: answer(background), motion: answer('denied') });
    expect(await device.getPermissions()).toEqual({ location, motion: 'denied', notifications: 'granted' });
  });

  test('"Always" is asked for only after use in the foreground is allowed', async () => {
    const { device, native, state } = launch('android');
    state.foreground = answer('denied');
    await device.requestPermission('location');
    expect(native.ExpoLocation.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
    state.foreground = fine;
    await device.requestPermission('location');
    expect(native.ExpoLocation.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('notifications that Android has never asked about are not taken as refused', async () => {
    const { device, state } = launch('android');
    state.notifications = answer('denied', { canAskAgain: true });
    expect((await device.getPermissions()).notifications).toBe('undetermined');
    state.notifications = answer('denied');
    expect((await device.getPermissions()).notifications).toBe('denied');
  });
});

describe('sampling', () => {
  test('iOS is given no reason to suspend the app', async () => {
    const { device, state } = launch('ios');
    await device.startSampling(50);
    expect(state.task?.options).toEqual({
      accuracy: 5,
      activityType: 3,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      deferredUpdatesInterval: 5000,
    });
  });

  test('Android gets a foreground service, and one job in 10 minutes', async () => {
    const { device, state } = launch('android');
    await device.startSampling(50);
    expect(state.task?.options).toMatchObject({
      accuracy: 5,
      distanceInterval: 50,
      deferredUpdatesInterval: 600_000,
      foregroundService: { notificationTitle: 'Recording your runs', killServiceOnDestroy: false },
    });
  });

  test.each(SYSTEMS)('%s refuses to start while location is switched off', async (system) => {
    const { device, state } = launch(system);
    state.isLocationOn = false;
    await expect(device.startSampling(50)).rejects.toBeInstanceOf(
      jest.requireActual('../../src/device/types').LocationOffError,
    );
    expect(state.task).toBeNull();
  });

  test('starting and stopping twice on iOS delivers each reading once, the last ones at the stop', async () => {
    const phone = launch('ios');
    const onSamples = listenTo(phone);
    const emit = (s: number) =>
      phone.native.ExponentDeviceMotion.emit('deviceMotionDidUpdate', deviceMotionOf(AT_REST, s));
    await phone.device.startSampling(50);
    await phone.device.startSampling(50);
    emit(1);
    await phone.device.stopSampling();
    emit(2);
    await phone.device.stopSampling();
    expect(onSamples.mock.calls.map(([{ motion }]) => [...motion.subarray(1)].map((value) => value + 0))).toEqual([
      AT_REST.slice(1),
    ]);
    expect(phone.state.task).toBeNull();
  });

  test('stopping on Android delivers the readings that had not been sent', async () => {
    const phone = launch('android');
    const onSamples = listenTo(phone);
    await phone.device.startSampling(50);
    const wallMs = Date.now();
    const unsent = { ...NO_READINGS, accelerometer: [4e9, 0, 0, 9.8], bootNs: 4e9, wallMs };
    phone.native.RideMotion.stop.mockResolvedValueOnce(unsent);
    await phone.device.stopSampling();
    await phone.device.stopSampling();
    expect(onSamples.mock.calls.map(([{ motion }]) => [...motion.subarray(0, 4)])).toEqual([
      [expect.closeTo(wallMs, -2), 0, 0, 9.8],
    ]);
  });

  test('Android refuses to start if its module does, since the fixes come from it', async () => {
    const { device, native } = launch('android');
    native.RideMotion.start.mockRejectedValueOnce(new Error('No GPS'));
    await expect(device.startSampling(50)).rejects.toThrow('No GPS');
  });

  test('only Android’s Battery Saver cuts GPS', async () => {
    for (const system of SYSTEMS) {
      const { device, state } = launch(system);
      state.isGpsOffWhenLocked = true;
      expect(await device.isGpsOffWhenLocked()).toBe(system === 'android');
    }
  });

  test('what iOS does not know about a fix, given as -1, becomes null', async () => {
    const phone = launch('ios');
    const onSamples = listenTo(phone);
    await phone.device.startSampling(50);
    const fix = { ...FIX, t: Date.now() };
    phone.runTask({ locations: [locationOf(fix, -1)] });
    expect(onSamples.mock.calls).toEqual([[{ fixes: [fix] }]]);
  });
});

test('the indicator gets fixes once location is allowed, and none after it is left', async () => {
  const { device, native, state, moveTo } = launch('ios');
  const { ExpoLocation } = native;
  const allowed = state.foreground;
  const onFix = jest.fn();
  state.foreground = answer('denied');
  const stop = device.watchPosition(onFix);
  await settle();
  moveTo('background');
  state.foreground = allowed;
  moveTo('active');
  await settle();

  const [watchId] = ExpoLocation.watchPositionImplAsync.mock.lastCall!;
  const emit = () => ExpoLocation.emit('Expo.locationChanged', { watchId, location: locationOf(FIX, -1) });
  emit();
  stop();
  emit();
  await settle();
  expect(onFix.mock.calls).toEqual([[FIX]]);
  expect(ExpoLocation.removeWatchAsync).toHaveBeenCalledWith(watchId);
});

test('a battery level of -1 is unknown, and 0 is empty', async () => {
  const { device, state } = launch('ios');
  state.batteryLevel = -1;
  expect(await device.getBatteryLevel()).toBeNull();
  state.batteryLevel = 0;
  expect(await device.getBatteryLevel()).toBe(0);
});

describe('notifications', () => {
  test('on Android they sound on a channel of high importance, now or later', async () => {
    const { device, native } = launch('android');
    await device.notify('now', NOTICE);
    await device.notify('later', NOTICE, 90_000);
    expect(native.ExpoNotificationChannelManager.setNotificationChannelAsync).toHaveBeenCalledWith(
      'warnings',
      expect.objectContaining({ name: 'Recording warnings', importance: 6 }),
    );
    expect(native.ExpoNotificationScheduler.scheduleNotificationAsync.mock.calls).toEqual([
      ['now', { ...NOTICE, sound: true }, { type: 'channel', channelId: 'warnings' }],
      [
        'later',
        { ...NOTICE, sound: true },
        { type: 'timeInterval', seconds: 90, repeats: false, channelId: 'warnings' },
      ],
    ]);
  });

  test('cancelling withdraws one that is waiting and one that is shown', async () => {
    const { device, native } = launch('ios');
    await device.cancelNotification('stopped');
    expect(native.ExpoNotificationScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('stopped');
    expect(native.ExpoNotificationPresenter.dismissNotificationAsync).toHaveBeenCalledWith('stopped');
  });

  test('none is sent for a rider who declined them', async () => {
    const { device, native, state } = launch('ios');
    state.notifications = answer('denied');
    await device.notify('now', NOTICE);
    expect(native.ExpoNotificationScheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('one that arrives while the app is in front is shown', async () => {
    const { ExpoNotificationsHandlerModule: handler } = launch('ios').native;
    handler.emit('onHandleNotification', {
      id: 'now',
      notification: { request: { identifier: 'now', content: NOTICE } },
    });
    await settle();
    expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
      'now',
      expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
    );
  });
});
