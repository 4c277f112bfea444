import { describe, expect, test } from 'vitest';
import { deliveriesOf, FakePhone, settle } from '../../tests/support/fakePhone';
import { laps, startedPhone } from '../../tests/support/recordedRides';
import { HOUR_MS, MINUTE_MS } from '../../tests/support/units';

const ride = laps(2);
const { startT } = ride.truth;
const deliveries = deliveriesOf(ride.samples);

describe('when location is revoked during a recording', () => {
  const WAYS_TO_FIND_OUT = {
    'as samples go on arriving': (phone) => phone.deliver(deliveries.slice(70, 81)),
    'as the app comes to the front': (phone) => phone.recorder.refresh(),
    'from the system': (phone) => phone.listener.onLocationDenied(),
  };

  test.each(Object.keys(WAYS_TO_FIND_OUT))('it pauses, saves its run and notifies once, %s', async (way) => {
    const phone = await startedPhone(ride);
    await phone.deliver(deliveries.slice(0, 70));
    phone.permission = 'whileInUse';
    await WAYS_TO_FIND_OUT[way](phone);
    await WAYS_TO_FIND_OUT[way](phone);

    expect(await phone.sessions()).toMatchObject([{ state: 'paused', pauseReason: 'permission' }]);
    expect(await phone.runs()).toHaveLength(1);
    phone.now += HOUR_MS;
    expect([phone.notified, phone.shown(), phone.rateHz]).toEqual([['permission'], ['permission'], null]);
  });

  test('its clock stops at the last sample, however late that is found out', async () => {
    const phone = await startedPhone(ride);
    await phone.deliver(deliveries.slice(0, 70));
    phone.permission = 'denied';
    phone.now += HOUR_MS;
    await phone.recorder.refresh();
    expect(phone.recorder.status().session?.elapsedMs).toBeCloseTo(70_000, -3);
  });

  test('it resumes only once location is allowed again', async () => {
    const phone = await startedPhone(ride);
    phone.permission = 'denied';
    await phone.recorder.refresh();
    expect(await phone.recorder.resume()).toBe('permission');
    phone.permission = 'granted';
    expect(await phone.recorder.resume()).toBeNull();
    expect(phone.recorder.status().session).toMatchObject({ state: 'recording', warnings: [] });
    expect(phone.shown()).toEqual([]);
  });
});

test('the notification that recording has stopped shows 60 to 90 s after samples cease, and never before', async () => {
  const phone = await startedPhone(ride);
  for (const delivery of deliveriesOf({ ...ride.samples, fixes: [] }, startT, startT + 115_000)) {
    await phone.deliver([delivery]);
    expect(phone.shown()).toEqual([]);
  }
  phone.kill();
  phone.now += 59_000;
  expect(phone.shown()).toEqual([]);
  phone.now += 31_000;
  expect(phone.shown()).toEqual(['stopped']);
});

describe('the reminder of a pause', () => {
  async function pausedPhone() {
    const phone = await startedPhone(ride);
    await phone.deliver(deliveries.slice(0, 5));
    await phone.recorder.pause();
    return phone;
  }

  function shownAfter(phone: FakePhone, minutes: number) {
    phone.now += minutes * MINUTE_MS;
    return phone.shown();
  }

  test('shows after 45 minutes, even if the app has been killed', async () => {
    const phone = await pausedPhone();
    phone.kill();
    expect([shownAfter(phone, 44), shownAfter(phone, 1)]).toEqual([[], ['stillPaused']]);
  });

  test('keeps its time through a second press, a look at the app and a relaunch', async () => {
    const phone = await pausedPhone();
    phone.now += 30 * MINUTE_MS;
    await phone.recorder.pause();
    await phone.recorder.refresh();
    phone.kill();
    await phone.launch();
    expect([shownAfter(phone, 14), shownAfter(phone, 1)]).toEqual([[], ['stillPaused']]);
  });

  test('is not repeated once it has shown', async () => {
    const phone = await pausedPhone();
    phone.now += 45 * MINUTE_MS;
    phone.clearNotifications();
    await phone.recorder.refresh();
    expect(shownAfter(phone, 60)).toEqual([]);
  });

  test('is scheduled again at launch if the system has forgotten it', async () => {
    const phone = await pausedPhone();
    phone.kill();
    phone.clearNotifications();
    phone.now += 10 * MINUTE_MS;
    await phone.launch();
    expect([shownAfter(phone, 34), shownAfter(phone, 1)]).toEqual([[], ['stillPaused']]);
  });

  test.each([
    ['resume', 10],
    ['resume', 50],
    ['stop', 10],
    ['stop', 50],
  ] as const)('is withdrawn by %s after %i minutes', async (command, minutes) => {
    const phone = await pausedPhone();
    phone.now += minutes * MINUTE_MS;
    await phone.recorder[command]();
    expect(shownAfter(phone, 60)).not.toContain('stillPaused');
  });

  test.each(['resume', 'stop'] as const)(
    'is withdrawn at launch after a kill just as %s was stored',
    async (command) => {
      const phone = await pausedPhone();
      phone.database.onChange(() => phone.kill());
      void phone.recorder[command]();
      await settle();
      await phone.launch();
      expect(phone.recorder.status().session?.state).not.toBe('paused');
      expect(shownAfter(phone, 60)).not.toContain('stillPaused');
    },
  );

  test('stays when Resume is refused', async () => {
    const phone = await pausedPhone();
    phone.permission = 'denied';
    expect(await phone.recorder.resume()).toBe('permission');
    expect(shownAfter(phone, 45)).toEqual(['stillPaused']);
  });

  test('goes when a pause of 3 hours ends the session', async () => {
    const phone = await pausedPhone();
    expect(shownAfter(phone, 180)).toEqual(['stillPaused']);
    await phone.recorder.refresh();
    expect([phone.recorder.status().session, phone.shown()]).toEqual([null, []]);
  });
});

describe('the battery', () => {
  async function rateAfter(phone: FakePhone, levels: (number | null)[]) {
    const rates = [];
    for (const level of levels) {
      phone.batteryLevel = level;
      await phone.deliver(deliveriesOf(ride.samples, phone.now, phone.now + 11_000));
      rates.push(phone.rateHz);
    }
    return rates;
  }

  test('below 10 % drops motion to 10 Hz with one warning, even if it wavers or the app restarts', async () => {
    const phone = await startedPhone(ride);
    expect(await rateAfter(phone, [0.1, 0.09, 0.11, 0.08, 0.08])).toEqual([50, 10, 10, 10, 10]);
    phone.kill();
    await phone.launch();
    expect([phone.rateHz, phone.notified]).toEqual([10, ['lowBattery']]);
    expect(phone.recorder.status().session?.warnings).toEqual(['lowBattery']);
  });

  test('brings back 50 Hz once it has been charged', async () => {
    expect(await rateAfter(await startedPhone(ride), [0.05, 0.25])).toEqual([10, 50]);
  });

  test('is not low when its level is unknown', async () => {
    const phone = await FakePhone.at(startT);
    phone.batteryLevel = null;
    await phone.recorder.start();
    expect([await rateAfter(phone, [null]), phone.notified]).toEqual([[50], []]);
  });
});
