import { API_URL } from '../config/api';
import { createHttpRidersApi, type RidersApiFor } from './ridersApiHttp';

/** The app's connection to its server. */
export const ridersApiFor: RidersApiFor = createHttpRidersApi(API_URL, (url, init) => fetch(url, init));
