export function BestTracksScreen(): null {
  return null;
}
