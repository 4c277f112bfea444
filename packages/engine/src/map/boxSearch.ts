import Flatbush from 'flatbush';
import type { Bounds } from './mountain';

/** Finds the items whose bounds overlap a box. */
export type BoxSearch<T> = (box: Bounds) => T[];

export function createBoxSearch<T>(items: readonly T[], boundsOfItem: (item: T) => Bounds): BoxSearch<T> {
  if (items.length === 0) return () => [];
  const tree = new Flatbush(items.length);
  for (const item of items) tree.add(...boundsOfItem(item));
  tree.finish();
  return (box) => tree.search(box[0], box[1], box[2], box[3]).map((index) => items[index]);
}
