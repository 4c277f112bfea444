export { writeGpx } from './gpx/writeGpx';
export { RideFileError, checkFileSize } from './rideFileError';
export { MAX_RIDE_FILE_BYTES, createRideFileReader, readRideFile } from './rideFileReader';
export { writeRideLog } from './rideLog/writeRideLog';
