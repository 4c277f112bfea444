export { indexMountain } from './indexMountain';
export { pisteKey } from './pisteKey';
export * from './mountain';
export { boundsAround, boundsOf, boundsOfPositions, boundsOverlap, nearestOnLine, widenBounds } from './plane';
export * from './runPistes';
