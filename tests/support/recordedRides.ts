import type { RunFigures } from '@ski/engine';
import { simulateRide, type RideOptions, type Segment, type SimulatedRide } from '@ski/engine/simulator';
import { deliveriesOf, FakePhone, inBulk } from './fakePhone';

/** Short laps, each a one-minute descent, with a lift between them. */
export function laps(count: number, options: Partial<RideOptions> = {}): SimulatedRide {
  const lap: Segment[] = [
    { kind: 'lift', verticalM: 120, durationS: 90 },
    { kind: 'rest', durationS: 15 },
    { kind: 'descent', durationS: 60 },
    { kind: 'rest', durationS: 20 },
  ];
  return simulateRide({
    segments: Array.from({ length: count }, () => lap)
      .flat()
      .slice(1),
    ...options,
  });
}

/** A phone on which Start has been pressed as a ride begins. */
export async function startedPhone({ truth }: SimulatedRide): Promise<FakePhone> {
  const phone = await FakePhone.at(truth.startT);
  await phone.recorder.start();
  return phone;
}

/** A phone that has recorded a whole ride, undisturbed. */
export async function recorded(ride: SimulatedRide): Promise<FakePhone> {
  const phone = await startedPhone(ride);
  await phone.deliver(inBulk(deliveriesOf(ride.samples)));
  await phone.recorder.stop();
  return phone;
}

export function figuresOf({ startedAt, endedAt, distanceM, verticalM, turnCount, gRank }: RunFigures) {
  return { startedAt, endedAt, distanceM, verticalM, turnCount, gRank };
}
