import type { ReactNode } from 'react';

/** A phone has no preview: only the .web twin imports it, so none of it is in a phone's bundle. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  return children;
}
