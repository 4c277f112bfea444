export function CompareSeasonsScreen(): null {
  return null;
}
