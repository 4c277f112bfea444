import { describe, expect, test } from 'vitest';
import { deliveriesOf, FakePhone } from '../../tests/support/fakePhone';
import { laps, startedPhone } from '../../tests/support/recordedRides';
import { MINUTE_MS } from '../../tests/support/units';

const ride = laps(2);

function rideOn(phone: FakePhone, durationS: number, changes = {}) {
  return phone.deliver(deliveriesOf({ ...ride.samples, ...changes }, phone.now, phone.now + durationS * 1000));
}

/** The cards on Home, and the notifications. */
function seen(phone: FakePhone) {
  return [phone.recorder.status().session?.warnings ?? [], phone.shown()];
}

describe('Battery Saver that cuts GPS', () => {
  test('is named at Start', async () => {
    const phone = await FakePhone.at(ride.truth.startT);
    phone.isGpsOffWhenLocked = true;
    expect(await phone.recorder.start()).toBeNull();
    expect(seen(phone)).toEqual([['batterySaver'], ['batterySaver']]);
  });

  test('is named in place of "No GPS signal" when it comes on in the pocket, until it is off', async () => {
    const phone = await startedPhone(ride);
    phone.isGpsOffWhenLocked = true;
    await rideOn(phone, 135, { fixes: [] });
    expect([seen(phone), phone.notified]).toEqual([[['batterySaver'], ['batterySaver']], ['batterySaver']]);
    phone.isGpsOffWhenLocked = false;
    await rideOn(phone, 11);
    expect(seen(phone)).toEqual([[], []]);
  });
});

test('a withdrawn motion permission is named in place of "No motion is arriving", until it is back', async () => {
  const phone = await startedPhone(ride);
  phone.motionPermission = 'denied';
  await rideOn(phone, 135, { motion: new Float64Array() });
  expect(seen(phone)).toEqual([['motionPermission'], ['motionPermission']]);
  phone.motionPermission = 'granted';
  await rideOn(phone, 11);
  expect(seen(phone)).toEqual([[], []]);
});

test('"Location access was withdrawn" goes once it is granted, and the pause is then reminded of', async () => {
  const phone = await startedPhone(ride);
  phone.permission = 'denied';
  await phone.recorder.refresh();
  expect(seen(phone)).toEqual([['permission'], ['permission']]);
  phone.permission = 'granted';
  await phone.recorder.refresh();
  expect(seen(phone)).toEqual([[], []]);
  phone.now += 45 * MINUTE_MS;
  expect(phone.shown()).toEqual(['stillPaused']);
});

const ENDINGS = {
  charging: (phone) => {
    phone.batteryLevel = 0.5;
    return rideOn(phone, 11);
  },
  Stop: (phone) => phone.recorder.stop(),
  'charging while the app was dead': (phone) => {
    phone.kill();
    phone.batteryLevel = 0.5;
    return phone.launch();
  },
};

test.each(Object.keys(ENDINGS))('"Battery is low" goes after %s', async (ending) => {
  const phone = await startedPhone(ride);
  phone.batteryLevel = 0.05;
  await rideOn(phone, 11);
  expect(seen(phone)).toEqual([['lowBattery'], ['lowBattery']]);
  await ENDINGS[ending](phone);
  expect(seen(phone)).toEqual([[], []]);
});
