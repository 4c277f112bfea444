export function TopRidersScreen(): null {
  return null;
}
