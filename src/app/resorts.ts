import type { RidersApi } from '@ski/contract';
import { AppState } from 'react-native';
import { appDatabase } from '../db/appDatabase';
import { reportError } from '../device/crashReports';
import { createResortKeeper, type ResortKeeper } from '../services/resorts/resortKeeper';
import { ridersApiFor } from '../services/ridersApi';
import { useNetwork } from '../stores/network';

/** Writes come in bursts, as in a restore. One look afterwards is enough. */
const SETTLE_MS = 1000;

/** With no token, the server cannot tell which rider asks. */
export const anonymousApi: RidersApi = ridersApiFor(null);

export const resortKeeper: ResortKeeper = createResortKeeper({
  database: appDatabase,
  api: anonymousApi,
  isOnline: () => useNetwork.getState().isOnline,
});

let timer: ReturnType<typeof setTimeout> | undefined;

function catchUpSoon(): void {
  clearTimeout(timer);
  timer = setTimeout(() => resortKeeper.catchUp().catch(reportError), SETTLE_MS);
}

/** Keeps the names of runs level with the runs, the maps and the connection. Called once, as the bundle loads. */
export function startKeepingResorts(): void {
  appDatabase.onChange(catchUpSoon);
  useNetwork.subscribe(catchUpSoon);
  AppState.addEventListener('change', catchUpSoon);
  catchUpSoon();
}
