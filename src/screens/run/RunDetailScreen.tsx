export function RunDetailScreen(): null {
  return null;
}
